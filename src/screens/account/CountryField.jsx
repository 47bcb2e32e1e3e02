import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes } from '../../theme';
import { getCountryName } from '../../utils/countries';
import { CountryList } from './CountryList';

export const CountryField = () => {
  const { t, i18n } = useTranslation('accounts');
  const [{ value: code }, , { setValue }] = useField('country');
  const [isOpen, setIsOpen] = useState(false);
  const text = code ? getCountryName(code, i18n.language) : t('country.choose');

  const openList = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const selectCountry = selectedCode => {
    setValue(selectedCode);
    setIsOpen(false);
  };

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('country.label')}</AppText>
      <Touchable
        label={`${t('country.label')}, ${text}`}
        onPress={openList}
        style={styles.frame}
      >
        <Icon name="flag" size={18} color="textMuted" />
        <AppText color={code ? 'text' : 'textMuted'} style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Touchable>
      <BottomSheet
        scroll={false}
        visible={isOpen}
        title={t('country.label')}
        onClose={() => setIsOpen(false)}
      >
        <CountryList selectedCode={code} onSelect={selectCountry} />
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  text: { flex: 1 },
});
