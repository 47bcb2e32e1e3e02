export const up = knex =>
  knex.raw(`
    CREATE TABLE conversations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
      last_sequence integer NOT NULL DEFAULT 0,
      last_message_at timestamptz(3) NOT NULL,
      unanswered boolean NOT NULL DEFAULT true
    );
    CREATE INDEX conversations_inbox_index ON conversations (unanswered, last_message_at, id);

    -- sequence is assigned under the conversation's row lock, so it follows
    -- commit order and has no gaps.
    CREATE TABLE messages (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
      sequence integer NOT NULL,
      sender_role text NOT NULL CHECK (sender_role IN ('member', 'staff')),
      client_message_id text,
      body text NOT NULL,
      attachment_id uuid,
      sent_at timestamptz(3) NOT NULL,
      read_at timestamptz(3),
      UNIQUE (conversation_id, sequence),
      UNIQUE (conversation_id, sender_role, client_message_id)
    );
    -- Makes the planner assume 1,000 messages per conversation. With the true
    -- average it reads and sorts a whole conversation, however long, for one page.
    ALTER TABLE messages ALTER conversation_id SET (n_distinct = -0.001);
    CREATE INDEX messages_unread_index ON messages (conversation_id, sender_role)
      WHERE read_at IS NULL;

    -- A user without a row has every toggle on.
    CREATE TABLE notification_prefs (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      news boolean NOT NULL DEFAULT true,
      project_updates boolean NOT NULL DEFAULT true,
      membership_reminders boolean NOT NULL DEFAULT true,
      replies boolean NOT NULL DEFAULT true,
      unsubscribe_token text UNIQUE
    );

    -- A token ends with its session, so a signed-out phone receives nothing.
    CREATE TABLE push_tokens (
      push_token text PRIMARY KEY,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
    );
    CREATE INDEX push_tokens_session_id_index ON push_tokens (session_id);

    -- id names the event, so the primary key stores each event once per user.
    CREATE TABLE notifications (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id text NOT NULL,
      kind text NOT NULL CHECK (kind IN ('news', 'projectUpdate', 'membershipReminder', 'reply')),
      data jsonb NOT NULL,
      text_values jsonb NOT NULL,
      pushed boolean NOT NULL DEFAULT false,
      mailed boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL,
      read_at timestamptz(3),
      PRIMARY KEY (user_id, id)
    );
    CREATE INDEX notifications_inbox_index ON notifications (user_id, created_at, id);
    CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE read_at IS NULL;
    CREATE INDEX notifications_created_at_index ON notifications (created_at);
  `);

export const down = knex =>
  knex.raw(
    'DROP TABLE notifications, push_tokens, notification_prefs, messages, conversations',
  );
