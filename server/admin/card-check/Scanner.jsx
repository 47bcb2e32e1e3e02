import { useCallback, useRef, useState } from 'react';
import { Camera, CameraOff, Image } from 'react-feather';
import { CameraView } from './CameraView.jsx';
import { readPhoto } from './readQrCode.js';

export const Scanner = ({
  translate,
  isChecking,
  isCameraOn,
  setIsCameraOn,
  onScan,
}) => {
  const photoInputRef = useRef();
  const [errorKey, setErrorKey] = useState(null);
  const handleCameraError = useCallback(
    key => {
      setErrorKey(key);
      setIsCameraOn(false);
    },
    [setIsCameraOn],
  );

  function toggleCamera() {
    setErrorKey(null);
    setIsCameraOn(!isCameraOn);
  }

  async function handlePhotoChange({ target }) {
    const text = await readPhoto(target.files[0]);
    target.value = '';
    setErrorKey(text ? null : 'noCode');
    if (text) {
      onScan(text);
    }
  }

  const hintKey = isCameraOn ? 'scanner.aim' : 'scanner.hint';
  return (
    <>
      <div className="viewfinder">
        {isCameraOn ? (
          <CameraView onScan={onScan} onError={handleCameraError} />
        ) : (
          <Camera size={56} strokeWidth={1.5} aria-hidden />
        )}
        <div className="frame" />
      </div>
      {errorKey ? (
        <p className="notice" role="alert">
          {translate(`scanner.${errorKey}`)}
        </p>
      ) : (
        <p className="hint" role="status">
          {translate(isChecking ? 'scanner.checking' : hintKey)}
        </p>
      )}
      <div className="actions">
        <button
          className={isCameraOn ? 'secondary' : 'primary'}
          disabled={isChecking}
          onClick={toggleCamera}
        >
          {isCameraOn ? (
            <CameraOff size={20} aria-hidden />
          ) : (
            <Camera size={20} aria-hidden />
          )}
          {translate(isCameraOn ? 'scanner.stop' : 'scanner.start')}
        </button>
        <button
          className="secondary"
          disabled={isChecking}
          onClick={() => photoInputRef.current.click()}
        >
          <Image size={20} aria-hidden />
          {translate('scanner.photo')}
        </button>
        <input
          ref={photoInputRef}
          type="file"
          accept="image/*"
          hidden
          onChange={handlePhotoChange}
        />
      </div>
    </>
  );
};
