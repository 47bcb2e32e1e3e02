import { Button } from '@mui/material';
import { useEffect } from 'react';
import { useLocaleState } from 'react-admin';
import { Globe } from 'react-feather';

const NAME_BY_LANGUAGE = { en: 'English', fr: 'Français' };

export const LanguageButton = () => {
  const [language, setLanguage] = useLocaleState();
  const otherLanguage = language === 'fr' ? 'en' : 'fr';
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return (
    <Button
      color="inherit"
      lang={otherLanguage}
      startIcon={<Globe size={16} />}
      onClick={() => setLanguage(otherLanguage)}
      sx={{ px: 1.5 }}
    >
      {NAME_BY_LANGUAGE[otherLanguage]}
    </Button>
  );
};
