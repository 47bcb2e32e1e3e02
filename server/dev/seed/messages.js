import { addToInstant } from '../../src/lib/dates.js';
import {
  markRepliesRead,
  sendUserMessage,
} from '../../src/messages/service.js';
import { sendStaffReply } from '../../src/messages/staffService.js';
import { broadcastNotification } from '../../src/notifications/broadcasts.js';
import { renderArtwork } from './artwork.js';
import { USER_LOGINS } from './users.js';

// Each message is [minutes ago, sender role, body, artwork domain?].
const THREADS = [
  [
    [
      1500,
      'member',
      'Hello, can I visit the wells when I am in Podor in March?',
    ],
    [
      95,
      'staff',
      'Of course. Send us your dates and the village committee will welcome you.',
    ],
    [93, 'staff', 'This is the first well, which opened last month.', 'water'],
    [40, 'member', 'Wonderful, thank you!'],
  ],
  [
    [
      4400,
      'member',
      'Bonjour, puis-je faire un don au nom de mon association ?',
    ],
    [
      4300,
      'staff',
      'Bien sûr. Donnez sans vous connecter et indiquez le nom de l’association : il figurera sur le reçu.',
    ],
  ],
];

const rewindClock = (context, minutes) => {
  const instant = addToInstant(context.clock.now(), { minutes: -minutes });
  return { ...context, clock: { now: () => instant } };
};

async function seedThread(context, userId, thread) {
  const staffUser = await context.database('staff_users').first();
  let conversationId;
  for (const [minutes, senderRole, body, domain] of thread) {
    const pastContext = rewindClock(context, minutes);
    if (senderRole === 'member') {
      await markRepliesRead(pastContext, userId, {});
      ({ conversationId } = await sendUserMessage(pastContext, userId, {
        body,
      }));
    } else {
      const imageBytes = domain && (await renderArtwork(domain));
      await sendStaffReply(
        pastContext,
        { staffUser, conversationId },
        { body, imageBytes },
      );
    }
  }
}

async function seedBroadcast(context, kind, tableName) {
  const content = await context
    .database(tableName)
    .where({ published: true })
    .orderBy('published_at', 'desc')
    .first();
  if (content) {
    await broadcastNotification(
      { ...context, clock: { now: () => content.publishedAt } },
      { kind, contentId: content.id },
    );
  }
}

export async function seedMessages(context) {
  for (const [index, { email }] of USER_LOGINS.slice(
    0,
    THREADS.length,
  ).entries()) {
    const user = await context.database('users').where({ email }).first();
    await seedThread(context, user.id, THREADS[index]);
  }
  await seedBroadcast(context, 'news', 'news_items');
  await seedBroadcast(context, 'projectUpdate', 'project_updates');
}
