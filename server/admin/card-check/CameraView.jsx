import { useEffect, useRef } from 'react';
import { readVideoFrame } from './readQrCode.js';

const SCAN_INTERVAL_MS = 200;
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: { ideal: 1280 } };

/** Shows the rear camera, and reports the first QR code that it sees. Both callbacks must be stable. */
export const CameraView = ({ onScan, onError }) => {
  const videoRef = useRef();

  useEffect(() => {
    const video = videoRef.current;
    const streamPromise = navigator.mediaDevices
      .getUserMedia({ video: VIDEO_CONSTRAINTS })
      .catch(error => {
        onError(
          error.name === 'NotAllowedError'
            ? 'cameraDenied'
            : 'cameraUnavailable',
        );
        return null;
      });
    streamPromise.then(stream => {
      video.srcObject = stream;
    });

    let timer;
    function scanFrame() {
      const text = readVideoFrame(video);
      if (text) {
        onScan(text);
      } else {
        timer = setTimeout(scanFrame, SCAN_INTERVAL_MS);
      }
    }
    scanFrame();

    return () => {
      clearTimeout(timer);
      streamPromise.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [onScan, onError]);

  return <video ref={videoRef} autoPlay muted playsInline aria-hidden />;
};
