import {
  Check,
  Clock,
  HelpCircle,
  Maximize,
  Slash,
  User,
  X,
} from 'react-feather';
import { selectImageSize } from '../../src/lib/imageSizes.js';
import { tones } from '../src/tokens.js';

const APPEARANCE_BY_STATUS = {
  valid: { Icon: Check, tone: 'success' },
  expired: { Icon: Clock, tone: 'warning' },
  refunded: { Icon: Slash, tone: 'danger' },
  deleted: { Icon: Slash, tone: 'danger' },
  not_genuine: { Icon: X, tone: 'danger' },
  unchecked: { Icon: HelpCircle, tone: 'neutral' },
};

const Person = ({ fullName, photoUrl }) => (
  <div className="person">
    {photoUrl ? (
      <img src={selectImageSize(photoUrl, 'small')} alt="" />
    ) : (
      <span>
        <User size={32} aria-hidden />
      </span>
    )}
    <strong>{fullName}</strong>
  </div>
);

const Detail = ({ label, children }) => (
  <div>
    <dt>{label}</dt>
    <dd>{children}</dd>
  </div>
);

export const ResultView = ({ result, translate, formatDate, onDismiss }) => {
  const { status, source, memberNumber, validUntil, printedValidUntil, today } =
    result;
  const { Icon, tone } = APPEARANCE_BY_STATUS[status];
  return (
    <>
      <section className="result" role="alert">
        <div className="verdict" style={{ background: tones[tone].color }}>
          <span>
            <Icon
              size={44}
              strokeWidth={3}
              color={tones[tone].color}
              aria-hidden
            />
          </span>
          <h2>{translate(`status.${status}.title`)}</h2>
          <p>{translate(`status.${status}.text`)}</p>
        </div>
        {result.fullName && <Person {...result} />}
        {memberNumber && (
          <dl>
            <Detail label={translate('result.memberNumber')}>
              {memberNumber}
            </Detail>
            {validUntil && (
              <Detail
                label={translate(
                  status === 'valid' ? 'result.validUntil' : 'result.endedOn',
                )}
              >
                {formatDate(validUntil)}
              </Detail>
            )}
          </dl>
        )}
      </section>
      {printedValidUntil && printedValidUntil !== validUntil && (
        <p className="notice">
          {translate('result.outdated', {
            date: formatDate(printedValidUntil),
          })}
        </p>
      )}
      <p className="hint">
        {status !== 'unchecked' &&
          translate(`source.${source}`, {
            date: today && formatDate(today),
          })}{' '}
        {source === 'signedOut' && (
          <a href="/admin/#/login">{translate('result.signIn')}</a>
        )}
      </p>
      <div className="actions">
        <button className="primary" onClick={onDismiss}>
          <Maximize size={20} aria-hidden />
          {translate('result.next')}
        </button>
      </div>
    </>
  );
};
