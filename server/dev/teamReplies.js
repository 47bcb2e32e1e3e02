import { addToInstant } from '../src/lib/dates.js';
import { sendStaffReply } from '../src/messages/staffService.js';

const POLL_INTERVAL_MS = 1000;
const REPLY_DELAY_SECONDS = 3;
const BODY_BY_LANGUAGE = {
  en: 'Thank you for your message! A volunteer will get back to you shortly.',
  fr: 'Merci pour votre message\u00a0! Un bénévole revient vers vous très vite.',
};

/** Answers each conversation whose unanswered message was sent after `startedAt`. */
export async function answerNewMessages(context, startedAt) {
  const { database, clock } = context;
  const cutoff = addToInstant(clock.now(), { seconds: -REPLY_DELAY_SECONDS });
  const conversations = await database('conversations')
    .join('users', 'users.id', 'conversations.user_id')
    .where({ unanswered: true })
    .whereBetween('last_message_at', [startedAt, cutoff])
    .select('conversations.id', 'last_sequence', 'language');
  for (const { id, lastSequence, language } of conversations) {
    await sendStaffReply(
      context,
      { staffUser: await database('staff_users').first(), conversationId: id },
      {
        body: BODY_BY_LANGUAGE[language],
        clientMessageId: `automatic-${lastSequence}`,
      },
    );
  }
}

/** Answers as the team, so that the thread can be tried without the back office. */
export function startTeamReplies(context) {
  const startedAt = context.clock.now();
  const timer = setInterval(
    () =>
      answerNewMessages(context, startedAt).catch(error =>
        context.logger.warn({ err: error }, 'Automatic reply failed'),
      ),
    POLL_INTERVAL_MS,
  );
  return { stop: () => clearInterval(timer) };
}
