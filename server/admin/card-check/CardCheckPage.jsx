import { useCallback, useState } from 'react';
import logoUrl from '../../public/logo.svg';
import { checkCard } from './checkCard.js';
import { ReadinessBar } from './ReadinessBar.jsx';
import { ResultView } from './ResultView.jsx';
import { Scanner } from './Scanner.jsx';
import { useLanguage } from './useLanguage.js';

const CardChecker = ({ translate, formatDate }) => {
  const [result, setResult] = useState(null);
  const [isChecking, setIsChecking] = useState(false);
  // Kept here, so that the camera restarts for the next card.
  const [isCameraOn, setIsCameraOn] = useState(false);
  const handleScan = useCallback(async qrPayload => {
    setIsChecking(true);
    setResult(await checkCard(qrPayload));
    setIsChecking(false);
  }, []);

  return result ? (
    <ResultView
      result={result}
      translate={translate}
      formatDate={formatDate}
      onDismiss={() => setResult(null)}
    />
  ) : (
    <Scanner
      translate={translate}
      isChecking={isChecking}
      isCameraOn={isCameraOn}
      setIsCameraOn={setIsCameraOn}
      onScan={handleScan}
    />
  );
};

export const CardCheckPage = () => {
  const { translate, formatDate, toggleLanguage } = useLanguage();
  return (
    <>
      <header>
        <a href="/admin/">
          <img src={logoUrl} alt={translate('backOffice')} />
        </a>
        <h1>{translate('title')}</h1>
        <button onClick={toggleLanguage}>{translate('otherLanguage')}</button>
      </header>
      {/* Browsers offer the camera, WebCrypto and service workers to a secure page only. */}
      {window.isSecureContext ? (
        <>
          <ReadinessBar translate={translate} />
          <main>
            <CardChecker translate={translate} formatDate={formatDate} />
          </main>
        </>
      ) : (
        <main>
          <p className="notice">{translate('insecure')}</p>
        </main>
      )}
    </>
  );
};
