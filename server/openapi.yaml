openapi: 3.0.3
info:
  title: Yiriwa API
  version: 1.0.0
  description: >-
    The API of the Yiriwa app and back office. The server validates requests
    against this file and enforces each operation's `security`, which every
    operation must declare. Amounts are integers in the currency's minor unit.
servers:
  - url: /

paths:
  /health/live:
    get:
      operationId: getLiveness
      summary: Report that the process runs
      security: []
      responses:
        '200':
          description: The process runs.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'
  /health/ready:
    get:
      operationId: getReadiness
      summary: Report that the database answers
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Error'

  /config:
    get:
      operationId: getConfig
      summary: Read the limits and options that forms use
      security: []
      responses:
        '200':
          description: The configuration.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Config'
        default:
          $ref: '#/components/responses/Error'
  /home:
    get:
      operationId: getHome
      summary: Read everything that the Home screen shows
      security: []
      responses:
        '200':
          description: The Home screen's content.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
        default:
          $ref: '#/components/responses/Error'
  /projects:
    get:
      operationId: listProjects
      summary: List published projects, newest first
      security: []
      parameters:
        - {
            name: domain,
            in: query,
            schema: { $ref: '#/components/schemas/Domain' },
          }
        - {
            name: status,
            in: query,
            schema: { $ref: '#/components/schemas/ProjectStatus' },
          }
        - { name: acceptsDonations, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectList'
        default:
          $ref: '#/components/responses/Error'
  /projects/{id}:
    get:
      operationId: getProject
      summary: Read a project with its timeline and recent donations
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The project.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
        default:
          $ref: '#/components/responses/Error'
  /donations/wall:
    get:
      operationId: listWallEntries
      summary: List the donation wall, newest first
      security: []
      parameters:
        - {
            name: projectId,
            in: query,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WallEntryList'
        default:
          $ref: '#/components/responses/Error'
  /payments:
    post:
      operationId: createPayment
      summary: Create a pending donation or membership payment
      description: A membership payment needs a session.
      security: [userSession: [], {}]
      parameters:
        - name: Idempotency-Key
          in: header
          required: true
          description: >-
            A random value. The same caller, key and body return the same
            payment; another body is refused with `idempotency_key_reused`.
          schema: { type: string, minLength: 1, maxLength: 255 }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentRequest'
      responses:
        '201':
          description: The payment's id and the secret that opens it.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentIntent'
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}:
    get:
      operationId: getPayment
      summary: Read a payment
      security: [userSession: [], {}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: X-Client-Secret,
            in: header,
            schema: { $ref: '#/components/schemas/ClientSecret' },
          }
      responses:
        '200':
          description: The payment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/confirm:
    post:
      operationId: confirmPayment
      summary: Start collecting a payment
      description: Safe to repeat. It never settles the payment.
      security: [userSession: [], {}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: X-Client-Secret,
            in: header,
            schema: { $ref: '#/components/schemas/ClientSecret' },
          }
      responses:
        '200':
          description: The current status, and the page to open while it is pending.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentConfirmation'
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/receipt:
    get:
      operationId: getPaymentReceipt
      summary: Download the receipt of a payment that has a receipt number
      security: [userSession: [], {}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: X-Client-Secret,
            in: header,
            schema: { $ref: '#/components/schemas/ClientSecret' },
          }
      responses:
        '200':
          description: The receipt, in the language of `Accept-Language`.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default:
          $ref: '#/components/responses/Error'
  /webhooks/payments:
    post:
      operationId: receivePaymentWebhook
      summary: Receive the payment provider's notice that a payment changed
      description: Signed per Standard Webhooks. Other event types are acknowledged and ignored.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object }
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /me/payments:
    get:
      operationId: listMyPayments
      summary: List the user's payments, newest first
      security: [userSession: []]
      parameters:
        - {
            name: kind,
            in: query,
            schema: { $ref: '#/components/schemas/PaymentKind' },
          }
        - {
            name: status,
            in: query,
            schema: { $ref: '#/components/schemas/PaymentStatus' },
          }
        - {
            name: method,
            in: query,
            schema: { $ref: '#/components/schemas/PaymentMethod' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentList'
        default:
          $ref: '#/components/responses/Error'
  /me/donations:
    get:
      operationId: listMyDonations
      summary: List the user's donations, newest first
      security: [userSession: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DonationList'
        default:
          $ref: '#/components/responses/Error'

  /auth/register:
    post:
      operationId: register
      summary: Create an account and sign in
      description: >-
        An address that has an account gets the field error `email_taken`. The
        address of a member whom staff added gets 409 `account_claim_required`
        and a mailed code, which `POST /auth/reset/confirm` takes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password, fullName]
              properties:
                email:
                  $ref: '#/components/schemas/EmailInput'
                password:
                  $ref: '#/components/schemas/NewPassword'
                fullName:
                  $ref: '#/components/schemas/FullName'
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: login
      summary: Sign in
      description: >-
        An unknown address and a wrong password both get the field error
        `invalid_credentials` on `password`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email:
                  $ref: '#/components/schemas/EmailInput'
                password:
                  $ref: '#/components/schemas/CurrentPassword'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: logout
      summary: End the caller's session
      security: [userSession: []]
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a code that sets a new password
      description: The response does not reveal whether the address is known.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailedCodeRequest'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /auth/reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a password with a mailed code, end every session and sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code, password]
              properties:
                email:
                  $ref: '#/components/schemas/EmailInput'
                code:
                  $ref: '#/components/schemas/MailedCode'
                password:
                  $ref: '#/components/schemas/NewPassword'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getCurrentUser
      summary: Read the caller's profile
      security: [userSession: []]
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateCurrentUser
      summary: Change the given profile fields
      description: Null or blank text clears `phone`, `country` or `city`.
      security: [userSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                fullName:
                  $ref: '#/components/schemas/FullName'
                phone:
                  type: string
                  nullable: true
                  maxLength: 40
                  description: >-
                    International, or local to `country`. Anything else gets the
                    field error `invalid_phone`.
                country:
                  type: string
                  nullable: true
                  maxLength: 2
                  description: ISO 3166-1 alpha-2.
                city: { type: string, nullable: true, maxLength: 100 }
                language:
                  $ref: '#/components/schemas/Language'
      responses:
        '200':
          description: The changed profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteCurrentUser
      summary: Delete the account and anonymize its payments
      description: A wrong `password` gets the field error `wrong_password`. Guest payments with the same address need an erasure request.
      security: [userSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password:
                  $ref: '#/components/schemas/CurrentPassword'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /me/password:
    post:
      operationId: changePassword
      summary: Change the password and end every other session
      description: A wrong `currentPassword` gets the field error `wrong_password`.
      security: [userSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword:
                  $ref: '#/components/schemas/CurrentPassword'
                newPassword:
                  $ref: '#/components/schemas/NewPassword'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /me/photo:
    post:
      operationId: uploadPhoto
      summary: Replace the profile photo
      security: [userSession: []]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                photo:
                  type: string
                  format: binary
                  description: JPEG or PNG, at most 5 MB.
      responses:
        '200':
          description: The stored photo.
          content:
            application/json:
              schema:
                type: object
                required: [photoUrl]
                properties:
                  photoUrl:
                    $ref: '#/components/schemas/ImageUrl'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deletePhoto
      summary: Remove the profile photo
      security: [userSession: []]
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /membership:
    get:
      operationId: getMembership
      summary: Read the caller's membership
      security: [userSession: []]
      responses:
        '200':
          description: The membership, with the status `none` before joining.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
        default:
          $ref: '#/components/responses/Error'
  /membership/plans:
    get:
      operationId: listMembershipPlans
      summary: List the plans, priced in one currency
      security: [userSession: [], {}]
      parameters:
        - name: currency
          in: query
          schema: { type: string, enum: [EUR, XOF], default: EUR }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, in the language of `Accept-Language`.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/MembershipPlan'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
  /membership/card:
    get:
      operationId: getMemberCard
      summary: Issue the caller's membership card
      description: 404 while the membership's status is `none`.
      security: [userSession: []]
      responses:
        '200':
          description: The card.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberCard'
        default:
          $ref: '#/components/responses/Error'
  /.well-known/jwks.json:
    get:
      operationId: listCardKeys
      summary: List the public keys that verify cards
      security: []
      responses:
        '200':
          description: A JSON Web Key Set.
          content:
            application/json:
              schema:
                type: object
                required: [keys]
                properties:
                  keys:
                    type: array
                    items:
                      $ref: '#/components/schemas/CardKey'
        default:
          $ref: '#/components/responses/Error'
  /erasure-requests:
    post:
      operationId: requestErasure
      summary: Mail a code that erases the data held under an address
      description: The response does not reveal whether the address is known.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailedCodeRequest'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /erasure-requests/confirm:
    post:
      operationId: confirmErasure
      summary: Delete an address's account and anonymize its payments
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email:
                  $ref: '#/components/schemas/EmailInput'
                code:
                  $ref: '#/components/schemas/MailedCode'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'

  /news:
    get:
      operationId: listNews
      summary: List published news, newest first
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsList'
        default:
          $ref: '#/components/responses/Error'
  /news/{id}:
    get:
      operationId: getNewsItem
      summary: Read a news item
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The news item.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsItem'
        default:
          $ref: '#/components/responses/Error'
  /reports:
    get:
      operationId: listReports
      summary: List published reports, newest first
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportList'
        default:
          $ref: '#/components/responses/Error'
  /reports/{id}/file:
    get:
      operationId: getReportFile
      summary: Download a report
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The PDF. A `Range` request gets a 206.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default:
          $ref: '#/components/responses/Error'
  /pages:
    get:
      operationId: listPages
      summary: List the information pages, in staff's order
      description: A page that lacks the language of `Accept-Language` comes in the other one.
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of the list.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PageList'
        default:
          $ref: '#/components/responses/Error'
  /pages/{slug}:
    get:
      operationId: getPage
      summary: Read an information page
      description: A page that lacks the language of `Accept-Language` comes in the other one.
      security: []
      parameters:
        - {
            name: slug,
            in: path,
            required: true,
            schema: { type: string, maxLength: 200 },
          }
      responses:
        '200':
          description: The information page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
        default:
          $ref: '#/components/responses/Error'
  /search:
    get:
      operationId: searchContent
      summary: Search published content
      description: >-
        Every word of two characters or more must match, as a prefix or by its
        stem. Each group holds at most 10 results: title matches, then the
        others, each newest first.
      security: []
      parameters:
        - {
            name: q,
            in: query,
            allowReserved: true,
            allowEmptyValue: true,
            schema: { type: string, maxLength: 200, default: '' },
          }
      responses:
        '200':
          description: The results.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResults'
        default:
          $ref: '#/components/responses/Error'

  /messages:
    get:
      operationId: listMessages
      summary: List the user's conversation, newest first
      security: [userSession: []]
      parameters:
        [
          { $ref: '#/components/parameters/Cursor' },
          { $ref: '#/components/parameters/Limit' },
        ]
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
        default:
          $ref: '#/components/responses/Error'
  /messages/{id}/attachment:
    get:
      operationId: getMessageAttachment
      summary: Download the image of a message in the user's conversation
      security: [userSession: []]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The image.
          content:
            image/webp:
              schema: { type: string, format: binary }
        default:
          $ref: '#/components/responses/Error'
  /me/unread-counts:
    get:
      operationId: getUnreadCounts
      summary: Count unread replies and notifications, each up to 100
      security: [userSession: []]
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCounts'
        default:
          $ref: '#/components/responses/Error'
  /me/notification-prefs:
    get:
      operationId: getNotificationPrefs
      summary: Read the four toggles and this session's push token
      security: [userSession: []]
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPrefs'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateNotificationPrefs
      summary: Change toggles, or register this session's push token
      security: [userSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPrefsChanges'
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPrefs'
        default:
          $ref: '#/components/responses/Error'
  /me/notifications:
    get:
      operationId: listNotifications
      summary: List the inbox, newest first
      security: [userSession: []]
      parameters:
        [
          { $ref: '#/components/parameters/Cursor' },
          { $ref: '#/components/parameters/Limit' },
        ]
      responses:
        '200':
          description: One page, in the language of `Accept-Language`.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/Notification' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
  /me/notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark one notification as read, or all of them without `id`
      security: [userSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                id: { type: string, minLength: 1, maxLength: 100 }
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/conversations:
    get:
      operationId: listStaffConversations
      summary: List conversations, unanswered first, then by latest message
      security: [staffSession: []]
      parameters:
        [
          { $ref: '#/components/parameters/Cursor' },
          { $ref: '#/components/parameters/Limit' },
        ]
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/StaffConversation' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
  /staff/conversations/{id}:
    get:
      operationId: getStaffConversation
      summary: Read a conversation, with its user's membership
      security: [staffSession: []]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The conversation.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffConversation'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateStaffConversation
      summary: Mark a conversation as answered without a reply, or reopen it
      security: [staffSession: []]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [unanswered]
              properties:
                unanswered: { type: boolean }
      responses:
        '200':
          description: The conversation.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffConversation'
        default:
          $ref: '#/components/responses/Error'
  /staff/conversations/{id}/messages:
    get:
      operationId: listStaffMessages
      summary: List a conversation's messages, newest first
      security: [staffSession: []]
      parameters:
        [
          { $ref: '#/components/parameters/Id' },
          { $ref: '#/components/parameters/Cursor' },
          { $ref: '#/components/parameters/Limit' },
        ]
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: sendStaffReply
      summary: Reply as the team, which also marks the user's messages as read
      description: >-
        `body` may be blank when there is an `image`. A repeated
        `clientMessageId` returns the first reply and stores nothing.
      security: [staffSession: []]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [body]
              properties:
                body: { type: string, maxLength: 4000 }
                clientMessageId: { type: string, minLength: 1, maxLength: 100 }
          multipart/form-data:
            schema:
              type: object
              properties:
                body: { type: string, maxLength: 4000 }
                clientMessageId: { type: string, minLength: 1, maxLength: 100 }
                image:
                  description: JPEG or PNG, at most 20 MB.
                  type: string
                  format: binary
      responses:
        '201':
          description: The reply.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
        default:
          $ref: '#/components/responses/Error'
  /staff/conversations/{id}/read:
    post:
      operationId: markStaffConversationRead
      summary: Mark the user's messages as read
      security: [staffSession: []]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/messages/{id}/attachment:
    get:
      operationId: getStaffMessageAttachment
      summary: Download the image of a message
      security: [staffSession: []]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The image.
          content:
            image/webp:
              schema: { type: string, format: binary }
        default:
          $ref: '#/components/responses/Error'

  /donations/{id}/flags:
    post:
      operationId: flagDonation
      summary: Flag a wall entry for staff
      description: Takes no body, and stores nothing about the reader.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/auth/login:
    post:
      operationId: signInStaffUser
      summary: Start a staff session
      description: >-
        Sets the session cookie. With a correct password, a 422 has the code
        `totp_required` when `totpCode` is missing, or `totp_enrolment_required`
        when the account has no authenticator yet.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffCredentials'
      responses:
        '200':
          description: The signed-in staff user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffIdentity'
        default:
          $ref: '#/components/responses/Error'
  /staff/auth/totp-enrolment:
    post:
      operationId: startTotpEnrolment
      summary: Issue a TOTP secret, which the next sign-in confirms
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffCredentials'
      responses:
        '200':
          description: The secret, as base32, as an otpauth URI and as a QR code.
          content:
            application/json:
              schema:
                type: object
                required: [secret, uri, qrCodeUrl]
                properties:
                  secret: { type: string }
                  uri: { type: string }
                  qrCodeUrl: { type: string }
        default:
          $ref: '#/components/responses/Error'
  /staff/auth/logout:
    post:
      operationId: signOutStaffUser
      summary: End the staff session
      security: [staffSession: []]
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/auth/me:
    get:
      operationId: getStaffIdentity
      summary: Read the signed-in staff user
      security: [staffSession: []]
      responses:
        '200':
          description: The signed-in staff user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffIdentity'
        default:
          $ref: '#/components/responses/Error'
  /staff/auth/password:
    post:
      operationId: changeStaffPassword
      summary: Change the caller's password and end their other sessions
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { type: string, maxLength: 1000 }
                newPassword: { type: string, maxLength: 1000 }
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/users:
    get:
      operationId: listStaffUsers
      summary: List staff users by e-mail address
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/StaffUser'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createStaffUser
      summary: Create a staff user
      security: [adminSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, role, password]
              properties:
                email: { type: string, maxLength: 320 }
                fullName: { type: string, maxLength: 200, nullable: true }
                role:
                  $ref: '#/components/schemas/StaffRole'
                password: { type: string, maxLength: 1000 }
      responses:
        '201':
          description: The new staff user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffUser'
        default:
          $ref: '#/components/responses/Error'
  /staff/users/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getStaffUser
      summary: Read a staff user
      security: [adminSession: []]
      responses:
        '200':
          description: The staff user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffUser'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateStaffUser
      summary: Change, disable or reset a staff user
      description: >-
        Any change of access ends that user's sessions. Disabling or demoting
        the last enabled admin is a 409 `last_admin`.
      security: [adminSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                fullName: { type: string, maxLength: 200, nullable: true }
                role:
                  $ref: '#/components/schemas/StaffRole'
                disabled: { type: boolean }
                password: { type: string, maxLength: 1000, nullable: true }
                resetTotp: { type: boolean }
      responses:
        '200':
          description: The staff user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffUser'
        default:
          $ref: '#/components/responses/Error'
  /staff/audit-events:
    get:
      operationId: listAuditEvents
      summary: List staff writes and exports, newest first
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: staffUserId
          in: query
          schema:
            $ref: '#/components/schemas/Id'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/AuditEvent'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'

  /staff/projects:
    get:
      operationId: listStaffProjects
      summary: List projects, drafts included, newest first
      security: [staffSession: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - {
            name: q,
            in: query,
            allowReserved: true,
            schema: { type: string, maxLength: 200 },
          }
        - { name: published, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/StaffProject' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createStaffProject
      summary: Create a project
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/StaffProjectFields'
                - {
                    type: object,
                    required:
                      [
                        title,
                        summary,
                        body,
                        domain,
                        goalMinor,
                        currency,
                        locationText,
                      ],
                  }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffProject'
        default:
          $ref: '#/components/responses/Error'
  /staff/projects/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getStaffProject
      summary: Read a project
      security: [staffSession: []]
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffProject'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateStaffProject
      summary: Change a project
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/StaffProjectFields'
                - {
                    type: object,
                    required: [version],
                    properties:
                      { version: { $ref: '#/components/schemas/Version' } },
                  }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffProject'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteStaffProject
      summary: Delete a project
      description: >-
        A project with donations or expenses is a 409 `project_in_use`.
      security: [staffSession: []]
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/project-updates:
    get:
      operationId: listStaffProjectUpdates
      summary: List project updates, drafts included, newest first
      security: [staffSession: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - {
            name: q,
            in: query,
            allowReserved: true,
            schema: { type: string, maxLength: 200 },
          }
        - { name: published, in: query, schema: { type: boolean } }
        - {
            name: projectId,
            in: query,
            schema: { $ref: '#/components/schemas/Id' },
          }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items:
                        { $ref: '#/components/schemas/StaffProjectUpdate' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createStaffProjectUpdate
      summary: Create a project update
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/StaffProjectUpdateFields'
                - { type: object, required: [projectId, title, body] }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffProjectUpdate'
        default:
          $ref: '#/components/responses/Error'
  /staff/project-updates/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getStaffProjectUpdate
      summary: Read a project update
      security: [staffSession: []]
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffProjectUpdate'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateStaffProjectUpdate
      summary: Change a project update
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/StaffProjectUpdateFields'
                - {
                    type: object,
                    required: [version],
                    properties:
                      { version: { $ref: '#/components/schemas/Version' } },
                  }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffProjectUpdate'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteStaffProjectUpdate
      summary: Delete a project update
      security: [staffSession: []]
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/news:
    get:
      operationId: listStaffNews
      summary: List news items, drafts included, newest first
      security: [staffSession: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - {
            name: q,
            in: query,
            allowReserved: true,
            schema: { type: string, maxLength: 200 },
          }
        - { name: published, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/StaffNewsItem' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createStaffNewsItem
      summary: Create a news item
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/StaffNewsItemFields'
                - { type: object, required: [title, body] }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffNewsItem'
        default:
          $ref: '#/components/responses/Error'
  /staff/news/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getStaffNewsItem
      summary: Read a news item
      security: [staffSession: []]
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffNewsItem'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateStaffNewsItem
      summary: Change a news item
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/StaffNewsItemFields'
                - {
                    type: object,
                    required: [version],
                    properties:
                      { version: { $ref: '#/components/schemas/Version' } },
                  }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffNewsItem'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteStaffNewsItem
      summary: Delete a news item
      security: [staffSession: []]
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/reports:
    get:
      operationId: listStaffReports
      summary: List reports, drafts included, newest first
      security: [staffSession: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - {
            name: q,
            in: query,
            allowReserved: true,
            schema: { type: string, maxLength: 200 },
          }
        - { name: published, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/StaffReport' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createStaffReport
      summary: Create a report
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/StaffReportFields'
                - { type: object, required: [title, periodLabel, fileUrl] }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffReport'
        default:
          $ref: '#/components/responses/Error'
  /staff/reports/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getStaffReport
      summary: Read a report
      security: [staffSession: []]
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffReport'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateStaffReport
      summary: Change a report
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/StaffReportFields'
                - {
                    type: object,
                    required: [version],
                    properties:
                      { version: { $ref: '#/components/schemas/Version' } },
                  }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffReport'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteStaffReport
      summary: Delete a report
      security: [staffSession: []]
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/pages:
    get:
      operationId: listStaffPages
      summary: List pages, drafts included, newest first
      security: [staffSession: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - {
            name: q,
            in: query,
            allowReserved: true,
            schema: { type: string, maxLength: 200 },
          }
        - { name: published, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/StaffPage' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createStaffPage
      summary: Create a page
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/StaffPageFields'
                - { type: object, required: [title, body] }
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPage'
        default:
          $ref: '#/components/responses/Error'
  /staff/pages/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getStaffPage
      summary: Read a page
      security: [staffSession: []]
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPage'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateStaffPage
      summary: Change a page
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/StaffPageFields'
                - {
                    type: object,
                    required: [version],
                    properties:
                      { version: { $ref: '#/components/schemas/Version' } },
                  }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPage'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteStaffPage
      summary: Delete a page
      security: [staffSession: []]
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/images:
    post:
      operationId: uploadImage
      summary: Upload an image for content
      security: [staffSession: []]
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  {
                    type: string,
                    format: binary,
                    description: 'JPEG or PNG, at most 20 MB.',
                  }
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema:
                type: object
                required: [imageUrl]
                properties:
                  imageUrl:
                    $ref: '#/components/schemas/ImageUrl'
        default:
          $ref: '#/components/responses/Error'
  /staff/report-files:
    post:
      operationId: uploadReportFile
      summary: Upload the PDF of a report
      security: [staffSession: []]
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  {
                    type: string,
                    format: binary,
                    description: 'A PDF of at most 50 MB.',
                  }
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema:
                type: object
                required: [fileUrl, sizeBytes]
                properties:
                  fileUrl: { type: string }
                  sizeBytes: { type: integer }
        default:
          $ref: '#/components/responses/Error'
  /staff/report-files/{id}:
    get:
      operationId: getReportFileForStaff
      summary: Download an uploaded PDF, published or not
      security: [staffSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The PDF.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default:
          $ref: '#/components/responses/Error'
  /staff/donations:
    get:
      operationId: listStaffWallEntries
      summary: List wall entries, most flagged first, then newest first
      security: [staffSession: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - {
            name: view,
            in: query,
            schema: { type: string, enum: [flagged, hidden] },
          }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/StaffWallEntry' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
  /staff/donations/{id}:
    patch:
      operationId: reviewWallEntry
      summary: Hide, restore or keep a wall entry
      description: >-
        Clears the entry's flags and changes no total.
      security: [staffSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                hiddenFromWall:
                  {
                    type: boolean,
                    description: 'When absent, the entry stays as it is.',
                  }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffWallEntry'
        default:
          $ref: '#/components/responses/Error'
  /staff/settings/foundation:
    get:
      operationId: getFoundationSettings
      summary: Read the foundation's details
      security: [adminSession: []]
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FoundationSettings'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateFoundationSettings
      summary: Change the foundation's details
      security: [adminSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FoundationSettings'
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FoundationSettings'
        default:
          $ref: '#/components/responses/Error'
  /staff/dashboard:
    get:
      operationId: getDashboard
      summary: Read what needs attention, and the main figures
      security: [staffSession: []]
      responses:
        '200':
          description: The dashboard.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
        default:
          $ref: '#/components/responses/Error'

  /staff/members:
    get:
      operationId: listMembers
      summary: List members and other users by name
      security: [adminSession: []]
      parameters:
        - name: q
          in: query
          allowReserved: true
          schema:
            $ref: '#/components/schemas/MemberSearchText'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/MembershipStatus'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/StaffMember'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createMember
      summary: Add a member, with a new number and no payment
      security: [adminSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/MemberDetails'
                - $ref: '#/components/schemas/RecordCreation'
                - type: object
                  required: [fullName, planId, startDate, endDate]
                  properties:
                    fullName:
                      $ref: '#/components/schemas/FullName'
                    planId:
                      $ref: '#/components/schemas/Id'
                    startDate:
                      $ref: '#/components/schemas/Date'
                    endDate:
                      $ref: '#/components/schemas/Date'
      responses:
        '201':
          description: The new member.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMemberHistory'
        default:
          $ref: '#/components/responses/Error'
  /staff/members/export:
    get:
      operationId: exportMembers
      summary: Download the users who have a member number, as CSV
      security: [adminSession: []]
      parameters:
        - name: q
          in: query
          allowReserved: true
          schema:
            $ref: '#/components/schemas/MemberSearchText'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/MembershipStatus'
        - name: language
          in: query
          description: French separates cells with semicolons. The default follows `Accept-Language`.
          schema:
            $ref: '#/components/schemas/Language'
      responses:
        '200':
          description: UTF-8 with a BOM, in the columns that the import reads.
          content:
            text/csv:
              schema: { type: string }
        default:
          $ref: '#/components/responses/Error'
  /staff/members/import:
    post:
      operationId: importMembers
      summary: Import the valid rows of a CSV member list
      description: >-
        A file that cannot be read gets a 422 with its code in `fieldErrors.file`,
        and `problem` as `{ code, value, line? }`.
      security: [adminSession: []]
      parameters:
        - name: dryRun
          in: query
          description: Reports on the file and changes nothing.
          schema: { type: boolean, default: false }
        - name: country
          in: query
          description: The country of a local phone number in a row that has no country.
          schema: { type: string, maxLength: 2 }
        - name: language
          in: query
          description: The language of a member whose row has none.
          schema: { type: string, enum: [en, fr], default: fr }
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  {
                    type: string,
                    format: binary,
                    description: At most 30 MB and 100000 rows.,
                  }
                attachLines:
                  type: string
                  maxLength: 100000
                  description: The lines, separated by commas, that may change an existing account.
      responses:
        '200':
          description: What was done, or would be.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberImportReport'
        default:
          $ref: '#/components/responses/Error'
  /staff/members/invitations:
    get:
      operationId: countUninvitedMembers
      summary: Count the unclaimed accounts that have an address and no invitation
      security: [adminSession: []]
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberCount'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: inviteAllMembers
      summary: Mail an invitation to each of those accounts
      security: [adminSession: []]
      responses:
        '200':
          description: The number of invitations queued.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberCount'
        default:
          $ref: '#/components/responses/Error'
  /staff/members/{id}:
    get:
      operationId: getMember
      summary: Read a member and their history
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMemberHistory'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateMember
      summary: Correct a member's details
      description: A new `email` ends the member's sessions and removes the password.
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberDetails'
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMemberHistory'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: eraseMember
      summary: Erase a member and anonymize their payments
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/members/{id}/invitations:
    post:
      operationId: inviteMember
      summary: Mail an invitation to claim the account
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/members/{id}/card:
    get:
      operationId: getPrintableCard
      summary: Issue a member's card for printing
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The card, with its QR code as an SVG data URL.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/MemberCard'
                  - type: object
                    required: [foundationName, qrCodeUrl]
                    properties:
                      foundationName: { type: string }
                      qrCodeUrl: { type: string }
        default:
          $ref: '#/components/responses/Error'
  /staff/erasures:
    post:
      operationId: eraseDonor
      summary: Erase the account and the guest payments of an address
      security: [adminSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email:
                  $ref: '#/components/schemas/EmailInput'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/card-checks:
    post:
      operationId: checkCard
      summary: Check a scanned card against the current membership
      security: [staffSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [qrPayload]
              properties:
                qrPayload: { type: string, maxLength: 8000 }
      responses:
        '200':
          description: The result. `validUntil` is the membership's current end.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status:
                    {
                      type: string,
                      enum: [valid, expired, refunded, deleted, not_genuine],
                    }
                  memberNumber: { type: string }
                  validUntil:
                    $ref: '#/components/schemas/NullableDate'
                  printedValidUntil:
                    $ref: '#/components/schemas/Date'
                  fullName: { type: string }
                  photoUrl:
                    $ref: '#/components/schemas/ImageUrl'
        default:
          $ref: '#/components/responses/Error'
  /staff/plans:
    get:
      operationId: listStaffPlans
      summary: List every membership plan
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: All plans, in one page whatever the limit.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/StaffPlan'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPlan
      summary: Add a membership plan
      security: [adminSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/PlanFields'
                - type: object
                  required: [nameEn, nameFr, priceEurMinor, priceXofMinor]
                - $ref: '#/components/schemas/RecordCreation'
      responses:
        '201':
          description: The new plan.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPlan'
        default:
          $ref: '#/components/responses/Error'
  /staff/plans/{id}:
    get:
      operationId: getStaffPlan
      summary: Read a membership plan
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPlan'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updatePlan
      summary: Change a plan's names or prices, for payments started later
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/PlanFields'
                - type: object
                  required: [version]
      responses:
        '200':
          description: The plan.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPlan'
        default:
          $ref: '#/components/responses/Error'

  /payments/{id}/transfer:
    get:
      operationId: getTransfer
      summary: Read a transfer with the accounts that take it
      security: [userSession: [], {}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: X-Client-Secret,
            in: header,
            schema: { $ref: '#/components/schemas/ClientSecret' },
          }
      responses:
        '200':
          description: The transfer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/transfer/sender:
    put:
      operationId: setTransferSender
      summary: Give the sending phone number or transaction id
      security: [userSession: [], {}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: X-Client-Secret,
            in: header,
            schema: { $ref: '#/components/schemas/ClientSecret' },
          }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                phone: { type: string, nullable: true, maxLength: 40 }
                transactionId: { type: string, nullable: true, maxLength: 80 }
      responses:
        '200':
          description: The transfer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/transfer/cancel:
    post:
      operationId: cancelOwnTransfer
      summary: Cancel a transfer that has not been received
      security: [userSession: [], {}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: X-Client-Secret,
            in: header,
            schema: { $ref: '#/components/schemas/ClientSecret' },
          }
      responses:
        '200':
          description: The transfer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
        default:
          $ref: '#/components/responses/Error'
  /expenses:
    get:
      operationId: listExpenses
      summary: List the expenses of a project, or of the general fund, newest first
      security: []
      parameters:
        - {
            name: projectId,
            in: query,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/Expense' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
  /expenses/summary:
    get:
      operationId: getSpending
      summary: Read what a project, or the general fund, raised and spent
      description: >-
        A project is always shown in its own currency. `currency` applies to the general fund.
      security: []
      parameters:
        - {
            name: projectId,
            in: query,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - {
            name: currency,
            in: query,
            schema: { type: string, enum: [EUR, XOF], default: EUR },
          }
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spending'
        default:
          $ref: '#/components/responses/Error'
  /staff/payments:
    get:
      operationId: listStaffPayments
      summary: Search payments, newest first
      description: >-
        The order and the dates use `paidAt`, or `createdAt` until the payment is received.
      security: [adminSession: []]
      parameters:
        - {
            name: q,
            in: query,
            allowReserved: true,
            schema: { type: string, maxLength: 200 },
          }
        - {
            name: status,
            in: query,
            schema: { $ref: '#/components/schemas/PaymentStatus' },
          }
        - {
            name: kind,
            in: query,
            schema: { $ref: '#/components/schemas/PaymentKind' },
          }
        - {
            name: method,
            in: query,
            schema: { $ref: '#/components/schemas/PaymentMethod' },
          }
        - {
            name: currency,
            in: query,
            schema: { $ref: '#/components/schemas/Currency' },
          }
        - {
            name: projectId,
            in: query,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - { name: underReview, in: query, schema: { type: boolean } }
        - {
            name: from,
            in: query,
            schema: { $ref: '#/components/schemas/Date' },
          }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/StaffPayment' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: recordCashPayment
      summary: Record a cash donation or membership
      security: [adminSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CashPaymentRequest'
      responses:
        '201':
          description: The payment, with its history.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPaymentDetails'
        default:
          $ref: '#/components/responses/Error'
  /staff/payments/tasks:
    get:
      operationId: countPaymentTasks
      summary: Count the payments that wait for staff
      security: [adminSession: []]
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                type: object
                required: [reviewCount, waitingTransferCount, hasPaymentMethod]
                properties:
                  reviewCount: { type: integer }
                  waitingTransferCount: { type: integer }
                  hasPaymentMethod: { type: boolean }
        default:
          $ref: '#/components/responses/Error'
  /staff/payments/totals:
    get:
      operationId: getLedgerTotals
      summary: Sum the payments and refunds between two inclusive dates
      security: [adminSession: []]
      parameters:
        - {
            name: from,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Date' },
          }
        - {
            name: to,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Date' },
          }
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerTotals'
        default:
          $ref: '#/components/responses/Error'
  /staff/payments/export:
    get:
      operationId: exportPayments
      summary: Download the payments and refunds between two inclusive dates
      security: [adminSession: []]
      parameters:
        - {
            name: from,
            in: query,
            schema: { $ref: '#/components/schemas/Date' },
          }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - {
            name: language,
            in: query,
            schema: { $ref: '#/components/schemas/Language' },
          }
      responses:
        '200':
          description: One row for each payment and each refund. French uses semicolons and decimal commas.
          content:
            text/csv:
              schema: { type: string }
        default:
          $ref: '#/components/responses/Error'
  /staff/payments/{id}:
    get:
      operationId: getStaffPayment
      summary: Read a payment with its history
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The payment, with its history.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPaymentDetails'
        default:
          $ref: '#/components/responses/Error'
  /staff/payments/{id}/receipt:
    get:
      operationId: getStaffPaymentReceipt
      summary: Download a receipt
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The receipt, in the payer's language.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default:
          $ref: '#/components/responses/Error'
  /staff/payments/{id}/receive:
    post:
      operationId: receiveTransfer
      summary: Mark a pending or cancelled transfer as received
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [date, amountMinor]
              properties:
                date:
                  $ref: '#/components/schemas/Date'
                amountMinor:
                  $ref: '#/components/schemas/StaffAmountMinor'
      responses:
        '200':
          description: The payment, with its history.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPaymentDetails'
        default:
          $ref: '#/components/responses/Error'
  /staff/payments/{id}/cancel:
    post:
      operationId: cancelTransfer
      summary: Cancel a transfer that never arrived
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The payment, with its history.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPaymentDetails'
        default:
          $ref: '#/components/responses/Error'
  /staff/payments/{id}/refund:
    post:
      operationId: refundPayment
      summary: Refund all that is left of a payment
      description: >-
        A card or wallet payment is refunded through the provider. `date`, today by default, is when staff returned a transfer or cash.
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                date:
                  $ref: '#/components/schemas/Date'
      responses:
        '200':
          description: The payment, with its history.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPaymentDetails'
        default:
          $ref: '#/components/responses/Error'
  /staff/payments/{id}/review:
    post:
      operationId: resolvePaymentReview
      summary: Close a review, with or without granting the membership
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [resolution]
              properties:
                resolution: { type: string, enum: [grant, dismiss] }
      responses:
        '200':
          description: The payment, with its history.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPaymentDetails'
        default:
          $ref: '#/components/responses/Error'
  /staff/payments/{id}/erase-payer:
    post:
      operationId: eraseGuestPayer
      summary: Erase a payer who has no account
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The payment, with its history.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffPaymentDetails'
        default:
          $ref: '#/components/responses/Error'
  /staff/transfer-accounts:
    get:
      operationId: listStaffTransferAccounts
      summary: List transfer accounts
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items:
                        { $ref: '#/components/schemas/StaffTransferAccount' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTransferAccount
      summary: Create a transfer account
      security: [adminSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/TransferAccountFields'
                - {
                    type: object,
                    required:
                      [
                        currency,
                        kind,
                        institutionName,
                        holderName,
                        accountNumber,
                      ],
                  }
                - $ref: '#/components/schemas/RecordCreation'
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTransferAccount'
        default:
          $ref: '#/components/responses/Error'
  /staff/transfer-accounts/{id}:
    get:
      operationId: getStaffTransferAccount
      summary: Read a transfer account
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTransferAccount'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateTransferAccount
      summary: Change a transfer account
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/TransferAccountFields'
                - {
                    type: object,
                    required: [version],
                    properties:
                      { version: { $ref: '#/components/schemas/Version' } },
                  }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffTransferAccount'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteTransferAccount
      summary: Delete a transfer account
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'
  /staff/expenses:
    get:
      operationId: listStaffExpenses
      summary: List expenses
      security: [adminSession: []]
      parameters:
        - {
            name: q,
            in: query,
            allowReserved: true,
            schema: { type: string, maxLength: 200 },
          }
        - {
            name: projectId,
            in: query,
            schema: { $ref: '#/components/schemas/Id' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/StaffExpense' },
                    }
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createExpense
      summary: Create an expense
      security: [adminSession: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/ExpenseFields'
                - {
                    type: object,
                    required: [date, category, label, amountMinor, currency],
                  }
                - $ref: '#/components/schemas/RecordCreation'
      responses:
        '201':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffExpense'
        default:
          $ref: '#/components/responses/Error'
  /staff/expenses/{id}:
    get:
      operationId: getStaffExpense
      summary: Read an expense
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffExpense'
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateExpense
      summary: Change an expense
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/components/schemas/ExpenseFields'
                - {
                    type: object,
                    required: [version],
                    properties:
                      { version: { $ref: '#/components/schemas/Version' } },
                  }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffExpense'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteExpense
      summary: Delete an expense
      security: [adminSession: []]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          $ref: '#/components/responses/NoContent'
        default:
          $ref: '#/components/responses/Error'

components:
  securitySchemes:
    userSession:
      type: http
      scheme: bearer
    staffSession:
      description: An editor's or an admin's session.
      type: apiKey
      in: cookie
      name: yiriwa_staff
    adminSession:
      description: An admin's session.
      type: apiKey
      in: cookie
      name: yiriwa_staff

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    Cursor:
      name: cursor
      in: query
      schema: { type: string, maxLength: 1000 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }

  responses:
    NoContent:
      description: Done.
    Error:
      description: Any failure. 429 and 503 carry `Retry-After`.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'

  schemas:
    Id: { type: string, format: uuid }
    NullableId: { type: string, format: uuid, nullable: true }
    Date: { type: string, format: date }
    NullableDate: { type: string, format: date, nullable: true }
    Timestamp: { type: string, format: date-time }
    NullableTimestamp: { type: string, format: date-time, nullable: true }
    NullableString: { type: string, nullable: true }
    Currency: { type: string, enum: [EUR, XOF] }
    Language: { type: string, enum: [en, fr] }
    Domain:
      type: string
      enum: [humanitarian, water, food, education, health, sport, culture]
    ProjectStatus: { type: string, enum: [planned, ongoing, completed] }
    PaymentKind: { type: string, enum: [donation, membership] }
    PaymentMethod: { type: string, enum: [card, wallet, transfer, cash] }
    PaymentStatus:
      { type: string, enum: [pending, failed, succeeded, refunded] }
    MembershipStatus: { type: string, enum: [none, active, expiring, expired] }
    ImageUrl:
      type: string
      nullable: true
      description: >-
        Ends in `large.webp` (1440 px wide). The same path has `medium.webp`
        (720 px) and `small.webp` (240 px).
    NextCursor:
      type: string
      nullable: true
      description: The `cursor` of the next page, or null on the last one.
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message:
          {
            type: string,
            description: Technical English. Clients translate `code`.,
          }
        fieldErrors:
          type: object
          description: Maps a request field to an error code.
          additionalProperties: { type: string }

    Config:
      type: object
      required: [foundationName, timeZone, xofPerEur, currencies, limits]
      properties:
        foundationName: { type: string }
        timeZone: { type: string }
        xofPerEur: { type: number }
        currencies:
          type: object
          required: [EUR, XOF]
          properties:
            EUR:
              $ref: '#/components/schemas/CurrencyConfig'
            XOF:
              $ref: '#/components/schemas/CurrencyConfig'
        limits:
          type: object
          description: Lengths are in Unicode code points after NFC.
          required:
            [
              publicMessageMaxLength,
              nameMaxLength,
              messageMaxLength,
              passwordMinLength,
              photoMaxBytes,
            ]
          properties:
            publicMessageMaxLength: { type: integer }
            nameMaxLength: { type: integer }
            messageMaxLength: { type: integer }
            passwordMinLength: { type: integer }
            photoMaxBytes: { type: integer }
    CurrencyConfig:
      type: object
      required: [minAmountMinor, maxAmountMinor, presetAmountsMinor, methods]
      properties:
        minAmountMinor: { type: integer }
        maxAmountMinor: { type: integer }
        presetAmountsMinor: { type: array, items: { type: integer } }
        methods:
          type: array
          description: Empty when the foundation cannot take this currency.
          items:
            $ref: '#/components/schemas/PaymentMethod'
    Home:
      type: object
      required: [featuredProjects, latestNews, recentDonations, donationTotals]
      properties:
        featuredProjects:
          type: array
          description: The featured projects, or the newest ones when none is featured.
          items:
            $ref: '#/components/schemas/ProjectSummary'
        latestNews:
          { type: array, items: { $ref: '#/components/schemas/NewsSummary' } }
        recentDonations:
          { type: array, items: { $ref: '#/components/schemas/WallEntry' } }
        donationTotals:
          $ref: '#/components/schemas/DonationTotals'
    DonationTotals:
      type: object
      required: [raisedMinor, donationCount, projectCount]
      properties:
        raisedMinor:
          type: object
          description: The total of all donations, expressed in each currency.
          required: [EUR, XOF]
          properties:
            EUR: { type: integer }
            XOF: { type: integer }
        donationCount: { type: integer }
        projectCount: { type: integer }
    NewsSummary:
      type: object
      required: [id, title, imageUrl, publishedAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        title: { type: string }
        imageUrl:
          $ref: '#/components/schemas/ImageUrl'
        publishedAt:
          $ref: '#/components/schemas/Timestamp'
    ProjectSummary:
      type: object
      required:
        [
          id,
          title,
          summary,
          domain,
          status,
          acceptsDonations,
          goalMinor,
          raisedMinor,
          percentRaised,
          donationCount,
          currency,
          locationText,
          coverUrl,
          startDate,
          updatedAt,
        ]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        title: { type: string }
        summary: { type: string }
        domain:
          $ref: '#/components/schemas/Domain'
        status:
          $ref: '#/components/schemas/ProjectStatus'
        acceptsDonations: { type: boolean }
        goalMinor: { type: integer }
        raisedMinor: { type: integer }
        percentRaised: { type: integer }
        donationCount: { type: integer }
        currency:
          $ref: '#/components/schemas/Currency'
        locationText: { type: string }
        coverUrl:
          $ref: '#/components/schemas/ImageUrl'
        startDate:
          $ref: '#/components/schemas/Date'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    ProjectList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/ProjectSummary' },
          }
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Project:
      allOf:
        - $ref: '#/components/schemas/ProjectSummary'
        - type: object
          required: [body, shareUrl, updates, recentDonations]
          properties:
            shareUrl: { type: string }
            body: { type: string, description: Sanitised HTML. }
            updates:
              {
                type: array,
                description: Newest first.,
                items: { $ref: '#/components/schemas/ProjectUpdate' },
              }
            recentDonations:
              { type: array, items: { $ref: '#/components/schemas/WallEntry' } }
    ProjectUpdate:
      type: object
      required: [id, projectId, date, title, body, imageUrls]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        projectId:
          $ref: '#/components/schemas/Id'
        date:
          $ref: '#/components/schemas/Date'
        title: { type: string }
        body: { type: string, description: Plain text. }
        imageUrls:
          { type: array, items: { $ref: '#/components/schemas/ImageUrl' } }
    WallEntry:
      type: object
      required:
        [
          id,
          displayName,
          amountMinor,
          currency,
          projectId,
          projectTitle,
          publicMessage,
          paidAt,
        ]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        displayName:
          { type: string, nullable: true, description: Null for "Anonymous". }
        amountMinor: { type: integer }
        currency:
          $ref: '#/components/schemas/Currency'
        projectId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Null for the general fund.,
          }
        projectTitle:
          {
            type: string,
            nullable: true,
            description: Null for the general fund and for an unpublished project.,
          }
        publicMessage:
          $ref: '#/components/schemas/NullableString'
        paidAt:
          $ref: '#/components/schemas/Timestamp'
    WallEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/WallEntry' } }
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    PaymentRequest:
      type: object
      description: >-
        A donation needs `amountMinor`, and from a guest `guestName` and
        `guestEmail`. A membership needs `planId` and costs the plan's price.
      required: [kind, method, currency]
      properties:
        kind:
          $ref: '#/components/schemas/PaymentKind'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        currency:
          $ref: '#/components/schemas/Currency'
        amountMinor: { type: integer, minimum: 0, maximum: 1000000000000 }
        projectId:
          $ref: '#/components/schemas/NullableId'
        anonymous: { type: boolean, default: false }
        publicMessage: { type: string, nullable: true, maxLength: 1000 }
        guestName: { type: string, nullable: true, maxLength: 1000 }
        guestEmail: { type: string, nullable: true, maxLength: 1000 }
        planId:
          $ref: '#/components/schemas/Id'
    ClientSecret:
      type: string
      maxLength: 255
      description: Opens one payment without a session.
    PaymentIntent:
      type: object
      required: [paymentId, clientSecret]
      properties:
        paymentId:
          $ref: '#/components/schemas/Id'
        clientSecret:
          $ref: '#/components/schemas/ClientSecret'
    PaymentConfirmation:
      type: object
      required: [status]
      properties:
        status:
          $ref: '#/components/schemas/PaymentStatus'
        checkoutUrl: { type: string }
    Payment:
      type: object
      description: The donation's fields are null on a membership payment, and the plan's on a donation.
      required:
        [
          id,
          kind,
          status,
          method,
          amountMinor,
          refundedMinor,
          currency,
          createdAt,
          paidAt,
          receiptNumber,
          transferReference,
          payerName,
          payerEmail,
          underReview,
          checkoutUrl,
          projectId,
          projectTitle,
          anonymous,
          displayName,
          publicMessage,
          planId,
          planName,
        ]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        kind:
          $ref: '#/components/schemas/PaymentKind'
        status:
          $ref: '#/components/schemas/PaymentStatus'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amountMinor: { type: integer }
        refundedMinor: { type: integer }
        currency:
          $ref: '#/components/schemas/Currency'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        paidAt:
          $ref: '#/components/schemas/NullableTimestamp'
        receiptNumber:
          {
            type: string,
            nullable: true,
            description: Present when the receipt can be downloaded.,
          }
        transferReference:
          {
            type: string,
            nullable: true,
            description: What the payer quotes with a transfer.,
          }
        payerName:
          $ref: '#/components/schemas/NullableString'
        payerEmail:
          {
            type: string,
            nullable: true,
            description: Where the receipt is mailed.,
          }
        underReview:
          {
            type: boolean,
            description: Staff must check the payment before it takes effect.,
          }
        checkoutUrl:
          {
            type: string,
            nullable: true,
            description: The provider's page while the payment is pending.,
          }
        projectId:
          $ref: '#/components/schemas/NullableId'
        projectTitle:
          $ref: '#/components/schemas/NullableString'
        anonymous: { type: boolean, nullable: true }
        displayName:
          { type: string, nullable: true, description: The name on the wall. }
        publicMessage:
          $ref: '#/components/schemas/NullableString'
        planId:
          $ref: '#/components/schemas/NullableId'
        planName:
          $ref: '#/components/schemas/NullableString'
    PaymentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payment' } }
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Donation:
      description: A Payment whose `id` is the donation's, as on the wall.
      allOf:
        - $ref: '#/components/schemas/Payment'
        - type: object
          required: [paymentId]
          properties:
            paymentId:
              $ref: '#/components/schemas/Id'
    DonationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Donation' } }
        nextCursor:
          $ref: '#/components/schemas/NextCursor'

    EmailInput:
      type: string
      maxLength: 320
      description: Trimmed, and compared without case.
    FullName: { type: string, maxLength: 120 }
    CurrentPassword: { type: string, maxLength: 256 }
    NewPassword: { type: string, minLength: 10, maxLength: 256 }
    MailedCode:
      type: string
      maxLength: 32
      description: >-
        Eight digits; white space is ignored. A wrong, expired or used code gets
        the field error `invalid_code`.
    MailedCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/EmailInput'
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user:
          $ref: '#/components/schemas/User'
    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          email,
          fullName,
          phone,
          country,
          city,
          photoUrl,
          language,
          memberNumber,
          createdAt,
          donatedThisYear,
        ]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        email:
          $ref: '#/components/schemas/NullableString'
        fullName: { type: string }
        phone: { type: string, nullable: true, description: E.164. }
        country:
          $ref: '#/components/schemas/NullableString'
        city:
          $ref: '#/components/schemas/NullableString'
        photoUrl:
          $ref: '#/components/schemas/ImageUrl'
        language:
          $ref: '#/components/schemas/Language'
        memberNumber:
          $ref: '#/components/schemas/NullableString'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        donatedThisYear:
          type: object
          required: [year, totals]
          properties:
            year: { type: integer }
            totals:
              type: array
              description: One entry per currency donated in, net of refunds.
              items:
                type: object
                required: [currency, amountMinor]
                properties:
                  currency:
                    $ref: '#/components/schemas/Currency'
                  amountMinor: { type: integer }
    Membership:
      type: object
      required:
        [status, startDate, endDate, daysRemaining, memberNumber, planId]
      properties:
        status:
          $ref: '#/components/schemas/MembershipStatus'
        startDate:
          $ref: '#/components/schemas/NullableDate'
        endDate:
          $ref: '#/components/schemas/NullableDate'
        daysRemaining:
          type: integer
          nullable: true
          description: 0 on `endDate`, negative after it.
        memberNumber:
          $ref: '#/components/schemas/NullableString'
        planId:
          $ref: '#/components/schemas/NullableId'
    MembershipPlan:
      type: object
      required:
        [
          id,
          name,
          description,
          priceMinor,
          currency,
          durationMonths,
          endDateIfPaidToday,
        ]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name: { type: string }
        description:
          $ref: '#/components/schemas/NullableString'
        priceMinor: { type: integer }
        currency:
          $ref: '#/components/schemas/Currency'
        durationMonths: { type: integer }
        endDateIfPaidToday:
          $ref: '#/components/schemas/Date'
    MemberCard:
      type: object
      required:
        [
          userId,
          memberNumber,
          fullName,
          photoUrl,
          status,
          validFrom,
          validUntil,
          expiringAt,
          expiresAt,
          qrPayload,
        ]
      properties:
        userId:
          $ref: '#/components/schemas/Id'
        memberNumber: { type: string }
        fullName: { type: string }
        photoUrl:
          $ref: '#/components/schemas/ImageUrl'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        validFrom:
          $ref: '#/components/schemas/Date'
        validUntil:
          $ref: '#/components/schemas/Date'
        expiringAt:
          type: string
          format: date-time
          description: The instant from which the status is `expiring`.
        expiresAt:
          type: string
          format: date-time
          description: >-
            The instant from which the status is `expired`: the end of
            `validUntil` in the foundation's time zone.
        qrPayload:
          type: string
          description: A compact ES256 JWS of `{ memberNumber, validUntil }`.
    CardKey:
      type: object
      additionalProperties: false
      required: [kty, crv, x, y, kid, alg, use]
      properties:
        kty: { type: string, enum: [EC] }
        crv: { type: string, enum: [P-256] }
        x: { type: string }
        y: { type: string }
        kid: { type: string }
        alg: { type: string, enum: [ES256] }
        use: { type: string, enum: [sig] }

    NewsList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/NewsSummary' } }
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    NewsItem:
      allOf:
        - $ref: '#/components/schemas/NewsSummary'
        - type: object
          required: [body, shareUrl]
          properties:
            body: { type: string, description: Sanitised HTML. }
            shareUrl: { type: string }
    Report:
      type: object
      required:
        [id, title, periodLabel, fileId, fileUrl, sizeBytes, publishedAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        title: { type: string }
        periodLabel: { type: string }
        fileId:
          {
            type: string,
            format: uuid,
            description: Changes when staff replace the file.,
          }
        fileUrl: { type: string }
        sizeBytes: { type: integer }
        publishedAt:
          $ref: '#/components/schemas/Timestamp'
    ReportList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    PageSummary:
      type: object
      required: [id, slug, language, title]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        slug: { type: string }
        language:
          $ref: '#/components/schemas/Language'
        title: { type: string }
    PageList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/PageSummary' } }
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Page:
      allOf:
        - $ref: '#/components/schemas/PageSummary'
        - type: object
          required: [body, updatedAt]
          properties:
            body: { type: string, description: Sanitised HTML. }
            updatedAt:
              $ref: '#/components/schemas/Timestamp'
    TextSegments:
      type: array
      description: Consecutive runs of plain text.
      items:
        type: object
        required: [text, isMatch]
        properties:
          text: { type: string }
          isMatch: { type: boolean }
    SearchHighlights:
      type: object
      description: '`excerptSegments` is empty when the title holds every word.'
      required: [titleSegments, excerptSegments]
      properties:
        titleSegments:
          $ref: '#/components/schemas/TextSegments'
        excerptSegments:
          $ref: '#/components/schemas/TextSegments'
    ProjectMatch:
      type: object
      required: [id, title, summary, domain, coverUrl]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        title: { type: string }
        summary: { type: string }
        domain:
          $ref: '#/components/schemas/Domain'
        coverUrl:
          $ref: '#/components/schemas/ImageUrl'
    SearchResults:
      type: object
      required: [projects, news, reports, pages]
      properties:
        projects:
          {
            type: array,
            items:
              {
                allOf:
                  [
                    { $ref: '#/components/schemas/ProjectMatch' },
                    { $ref: '#/components/schemas/SearchHighlights' },
                  ],
              },
          }
        news:
          {
            type: array,
            items:
              {
                allOf:
                  [
                    { $ref: '#/components/schemas/NewsSummary' },
                    { $ref: '#/components/schemas/SearchHighlights' },
                  ],
              },
          }
        reports:
          {
            type: array,
            items:
              {
                allOf:
                  [
                    { $ref: '#/components/schemas/Report' },
                    { $ref: '#/components/schemas/SearchHighlights' },
                  ],
              },
          }
        pages:
          {
            type: array,
            items:
              {
                allOf:
                  [
                    { $ref: '#/components/schemas/PageSummary' },
                    { $ref: '#/components/schemas/SearchHighlights' },
                  ],
              },
          }

    SenderRole: { type: string, enum: [member, staff] }
    Message:
      type: object
      required:
        [
          id,
          conversationId,
          sequence,
          clientMessageId,
          senderRole,
          body,
          attachmentUrl,
          sentAt,
          readAt,
        ]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        conversationId:
          $ref: '#/components/schemas/Id'
        sequence:
          description: Counts from 1 within the conversation, without gaps.
          type: integer
        clientMessageId:
          $ref: '#/components/schemas/NullableString'
        senderRole:
          $ref: '#/components/schemas/SenderRole'
        body: { type: string }
        attachmentUrl:
          description: Needs the session that read the message.
          type: string
          nullable: true
        sentAt:
          $ref: '#/components/schemas/Timestamp'
        readAt:
          $ref: '#/components/schemas/NullableTimestamp'
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    StaffConversation:
      type: object
      required: [id, unanswered, unreadCount, lastMessageAt, lastMessage, user]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        unanswered: { type: boolean }
        unreadCount:
          description: The user's messages that staff have not read.
          type: integer
        lastMessageAt:
          $ref: '#/components/schemas/Timestamp'
        lastMessage:
          type: object
          required: [senderRole, body, hasAttachment]
          properties:
            senderRole:
              $ref: '#/components/schemas/SenderRole'
            body: { type: string }
            hasAttachment: { type: boolean }
        user:
          type: object
          required:
            [
              id,
              fullName,
              email,
              photoUrl,
              language,
              memberNumber,
              membershipStatus,
              membershipEndDate,
            ]
          properties:
            id:
              $ref: '#/components/schemas/Id'
            fullName: { type: string }
            email:
              $ref: '#/components/schemas/NullableString'
            photoUrl:
              $ref: '#/components/schemas/ImageUrl'
            language:
              $ref: '#/components/schemas/Language'
            memberNumber:
              $ref: '#/components/schemas/NullableString'
            membershipStatus:
              $ref: '#/components/schemas/MembershipStatus'
            membershipEndDate:
              $ref: '#/components/schemas/NullableDate'
    UnreadCounts:
      type: object
      required: [messages, notifications]
      properties:
        messages: { type: integer }
        notifications: { type: integer }
    NotificationPrefs:
      type: object
      required: [news, projectUpdates, membershipReminders, replies, pushToken]
      properties:
        news: { type: boolean }
        projectUpdates: { type: boolean }
        membershipReminders: { type: boolean }
        replies: { type: boolean }
        pushToken:
          $ref: '#/components/schemas/NullableString'
    NotificationPrefsChanges:
      type: object
      additionalProperties: false
      properties:
        news: { type: boolean }
        projectUpdates: { type: boolean }
        membershipReminders: { type: boolean }
        replies: { type: boolean }
        pushToken:
          description: Null unregisters. A token belongs to the session that registered it last.
          type: string
          nullable: true
          minLength: 1
          maxLength: 512
    Notification:
      type: object
      required: [id, kind, title, body, data, createdAt, readAt]
      properties:
        id: { type: string, description: Unique within one user's inbox. }
        kind:
          {
            type: string,
            enum: [news, projectUpdate, membershipReminder, reply],
          }
        title: { type: string }
        body: { type: string }
        data:
          description: Holds `newsId` or `projectId` for the kinds that open one.
          type: object
          additionalProperties: { type: string }
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        readAt:
          $ref: '#/components/schemas/NullableTimestamp'

    StaffRole: { type: string, enum: [editor, admin] }
    StaffCredentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 1000 }
        totpCode: { type: string, maxLength: 20, nullable: true }
    StaffIdentity:
      type: object
      required: [id, email, fullName, role]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        email: { type: string }
        fullName:
          $ref: '#/components/schemas/NullableString'
        role:
          $ref: '#/components/schemas/StaffRole'
    StaffUser:
      allOf:
        - $ref: '#/components/schemas/StaffIdentity'
        - type: object
          required: [disabled, totpEnrolled, createdAt]
          properties:
            disabled: { type: boolean }
            totpEnrolled: { type: boolean }
            createdAt:
              $ref: '#/components/schemas/Timestamp'
    AuditEvent:
      type: object
      required:
        [
          id,
          staffUserId,
          staffUserName,
          action,
          resourceType,
          resourceId,
          changedFields,
          createdAt,
        ]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        staffUserId:
          $ref: '#/components/schemas/Id'
        staffUserName: { type: string }
        action: { type: string }
        resourceType: { type: string }
        resourceId:
          $ref: '#/components/schemas/NullableString'
        resourceTitle:
          $ref: '#/components/schemas/NullableString'
        changedFields: { type: array, items: { type: string } }
        createdAt:
          $ref: '#/components/schemas/Timestamp'

    StaffProjectFields:
      allOf:
        - $ref: '#/components/schemas/PublicationFields'
        - type: object
          properties:
            summary: { type: string, maxLength: 500 }
            body:
              {
                type: string,
                maxLength: 500000,
                description: HTML. The server sanitises it.,
              }
            domain:
              $ref: '#/components/schemas/Domain'
            status:
              $ref: '#/components/schemas/ProjectStatus'
            goalMinor: { type: integer, minimum: 1, maximum: 100000000000000 }
            currency:
              $ref: '#/components/schemas/Currency'
            locationText: { type: string, maxLength: 200 }
            coverUrl:
              $ref: '#/components/schemas/UploadedImageUrl'
            startDate:
              $ref: '#/components/schemas/Date'
            featured: { type: boolean }
    StaffProject:
      allOf:
        - $ref: '#/components/schemas/PublicationRecord'
        - $ref: '#/components/schemas/StaffProjectFields'
        - type: object
          properties:
            raisedMinor: { type: integer }
            percentRaised: { type: integer }
    StaffProjectUpdateFields:
      allOf:
        - $ref: '#/components/schemas/PublicationFields'
        - type: object
          properties:
            projectId:
              $ref: '#/components/schemas/Id'
            date:
              $ref: '#/components/schemas/Date'
            body: { type: string, maxLength: 10000, description: Plain text. }
            imageUrls:
              {
                type: array,
                maxItems: 10,
                items: { type: string, maxLength: 1000 },
              }
    StaffProjectUpdate:
      allOf:
        - $ref: '#/components/schemas/PublicationRecord'
        - $ref: '#/components/schemas/StaffProjectUpdateFields'
        - type: object
          properties:
            projectTitle: { type: string }
    StaffNewsItemFields:
      allOf:
        - $ref: '#/components/schemas/PublicationFields'
        - type: object
          properties:
            body:
              {
                type: string,
                maxLength: 500000,
                description: HTML. The server sanitises it.,
              }
            imageUrl:
              $ref: '#/components/schemas/UploadedImageUrl'
    StaffNewsItem:
      allOf:
        - $ref: '#/components/schemas/PublicationRecord'
        - $ref: '#/components/schemas/StaffNewsItemFields'
    StaffReportFields:
      allOf:
        - $ref: '#/components/schemas/PublicationFields'
        - type: object
          properties:
            periodLabel: { type: string, maxLength: 100 }
            fileUrl:
              {
                type: string,
                maxLength: 1000,
                description: From POST /staff/report-files.,
              }
    StaffReport:
      allOf:
        - $ref: '#/components/schemas/PublicationRecord'
        - $ref: '#/components/schemas/StaffReportFields'
        - type: object
          properties:
            sizeBytes: { type: integer }
    StaffPageFields:
      allOf:
        - $ref: '#/components/schemas/PublicationFields'
        - type: object
          properties:
            slug:
              {
                type: string,
                maxLength: 100,
                nullable: true,
                description: Defaults to the title.,
              }
            language:
              $ref: '#/components/schemas/Language'
            body:
              {
                type: string,
                maxLength: 500000,
                description: HTML. The server sanitises it.,
              }
            sortOrder: { type: integer, minimum: 0, maximum: 1000 }
    StaffPage:
      allOf:
        - $ref: '#/components/schemas/PublicationRecord'
        - $ref: '#/components/schemas/StaffPageFields'
    Version:
      description: The version that the caller read. An outdated one is a 409 `version_conflict`.
      type: integer
      minimum: 1
    UploadedImageUrl:
      description: An `imageUrl` from POST /staff/images.
      type: string
      maxLength: 1000
      nullable: true
    PublicationFields:
      type: object
      properties:
        title: { type: string, maxLength: 200 }
        clientRequestId:
          description: A random string. A POST that repeats it updates the first one's record instead of creating another.
          type: string
          minLength: 1
          maxLength: 100
        published:
          {
            type: boolean,
            description: Only the first publication notifies users.,
          }
        publishedAt:
          description: The first publication. A request that makes it can backdate it.
          type: string
          format: date-time
          nullable: true
    PublicationRecord:
      type: object
      required:
        [id, title, published, publishedAt, version, createdAt, updatedAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        version:
          $ref: '#/components/schemas/Version'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    StaffWallEntry:
      allOf:
        - $ref: '#/components/schemas/WallEntry'
        - type: object
          required: [hiddenFromWall, flagCount]
          properties:
            hiddenFromWall: { type: boolean }
            flagCount:
              { type: integer, description: Flags since the last review. }
    FoundationSettings:
      type: object
      required: [version]
      properties:
        id: { type: string, enum: [foundation] }
        version:
          $ref: '#/components/schemas/Version'
        legalName: { type: string, maxLength: 200, nullable: true }
        address: { type: string, maxLength: 300, nullable: true }
        registrationNumber: { type: string, maxLength: 100, nullable: true }
        contactEmail: { type: string, maxLength: 320, nullable: true }
        contactPhone: { type: string, maxLength: 50, nullable: true }
        appStoreUrl: { type: string, maxLength: 500, nullable: true }
        playStoreUrl: { type: string, maxLength: 500, nullable: true }
    Dashboard:
      type: object
      required: [unansweredCount, flaggedCount, memberCounts, missingSetupSteps]
      properties:
        unansweredCount: { type: integer }
        flaggedCount: { type: integer }
        memberCounts:
          description: Users by membership status.
          type: object
          additionalProperties: { type: integer }
        missingSetupSteps:
          type: array
          items:
            {
              type: string,
              enum: [foundationDetails, privacyPage, firstProject],
            }
        donationsByMonth:
          description: The last 12 months, oldest first. A refund counts in the month in which it was made. Admins only.
          type: array
          items:
            type: object
            required: [startDate, eurMinor, xofMinor, donationCount]
            properties:
              startDate:
                $ref: '#/components/schemas/Date'
              eurMinor: { type: integer }
              xofMinor: { type: integer }
              donationCount: { type: integer }

    MemberSearchText:
      type: string
      maxLength: 200
      description: Words of a name, an address, a phone number or a member number.
    MemberCount:
      type: object
      required: [count]
      properties:
        count: { type: integer }
    MemberDetails:
      type: object
      properties:
        fullName:
          $ref: '#/components/schemas/FullName'
        email: { type: string, maxLength: 320, nullable: true }
        phone: { type: string, maxLength: 40, nullable: true }
        country: { type: string, maxLength: 2, nullable: true }
        city: { type: string, maxLength: 120, nullable: true }
        language:
          $ref: '#/components/schemas/Language'
    StaffMember:
      type: object
      required:
        [id, fullName, email, memberNumber, status, startDate, endDate, claimed]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        fullName: { type: string }
        email:
          $ref: '#/components/schemas/NullableString'
        phone:
          $ref: '#/components/schemas/NullableString'
        country:
          $ref: '#/components/schemas/NullableString'
        city:
          $ref: '#/components/schemas/NullableString'
        language:
          $ref: '#/components/schemas/Language'
        photoUrl:
          $ref: '#/components/schemas/ImageUrl'
        memberNumber:
          $ref: '#/components/schemas/NullableString'
        legacyMemberNumber:
          $ref: '#/components/schemas/NullableString'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        startDate:
          $ref: '#/components/schemas/NullableDate'
        endDate:
          $ref: '#/components/schemas/NullableDate'
        claimed:
          { type: boolean, description: Whether the account has a password. }
        createdAt:
          $ref: '#/components/schemas/Timestamp'
    StaffMemberHistory:
      allOf:
        - $ref: '#/components/schemas/StaffMember'
        - type: object
          required: [invitedAt, periods, payments]
          properties:
            invitedAt:
              $ref: '#/components/schemas/NullableTimestamp'
            periods:
              type: array
              items:
                type: object
                properties:
                  id:
                    $ref: '#/components/schemas/Id'
                  startDate:
                    $ref: '#/components/schemas/Date'
                  endDate:
                    $ref: '#/components/schemas/Date'
                  paymentId:
                    $ref: '#/components/schemas/NullableId'
                  planNameEn:
                    $ref: '#/components/schemas/NullableString'
                  planNameFr:
                    $ref: '#/components/schemas/NullableString'
            payments:
              type: array
              description: The latest 50.
              items:
                type: object
                properties:
                  id:
                    $ref: '#/components/schemas/Id'
                  kind:
                    $ref: '#/components/schemas/PaymentKind'
                  status:
                    $ref: '#/components/schemas/PaymentStatus'
                  amountMinor: { type: integer }
                  currency:
                    $ref: '#/components/schemas/Currency'
                  receiptNumber:
                    $ref: '#/components/schemas/NullableString'
                  paidAt:
                    $ref: '#/components/schemas/NullableTimestamp'
                  createdAt:
                    $ref: '#/components/schemas/Timestamp'
    MemberImportReport:
      type: object
      required: [dryRun, ignoredColumns, counts, rows]
      properties:
        dryRun: { type: boolean }
        ignoredColumns:
          type: array
          items: { type: string }
        counts:
          type: object
          description: The number of rows with each action.
          additionalProperties: { type: integer }
        rows:
          type: array
          description: The first 100 rows to create, the first 100 unchanged, and all others.
          items:
            type: object
            required: [line, action, problems, member]
            properties:
              line: { type: integer }
              action:
                {
                  type: string,
                  enum:
                    [create, attach, unconfirmed, unchanged, erased, problem],
                }
              problems:
                type: array
                items:
                  type: object
                  required: [code, value]
                  properties:
                    code: { type: string }
                    value: { type: string }
              member:
                type: object
                description: The row as it was read. A row that is left out has only `fullName`.
                additionalProperties:
                  $ref: '#/components/schemas/NullableString'
              account:
                type: object
                description: The existing user that the row matches.
                properties:
                  id:
                    $ref: '#/components/schemas/Id'
                  fullName: { type: string }
                  endDate:
                    $ref: '#/components/schemas/NullableDate'
    PlanFields:
      type: object
      properties:
        nameEn: { type: string, maxLength: 80 }
        nameFr: { type: string, maxLength: 80 }
        descriptionEn: { type: string, maxLength: 200, nullable: true }
        descriptionFr: { type: string, maxLength: 200, nullable: true }
        priceEurMinor: { type: integer, minimum: 100, maximum: 1000000 }
        priceXofMinor: { type: integer, minimum: 500, maximum: 5000000 }
        version: { type: integer, minimum: 1, maximum: 2147483647 }
    StaffPlan:
      allOf:
        - $ref: '#/components/schemas/PlanFields'
        - type: object
          required: [id, durationMonths]
          properties:
            id:
              $ref: '#/components/schemas/Id'
            durationMonths: { type: integer }

    StaffAmountMinor: { type: integer, minimum: 1, maximum: 10000000000 }
    TransferAccountKind: { type: string, enum: [bank, mobileMoney] }
    TransferAccount:
      type: object
      required: [id, kind, institutionName, holderName, accountNumber, bic]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        kind:
          $ref: '#/components/schemas/TransferAccountKind'
        institutionName: { type: string }
        holderName: { type: string }
        accountNumber: { type: string }
        bic:
          $ref: '#/components/schemas/NullableString'
    TransferAccountFields:
      type: object
      properties:
        currency:
          $ref: '#/components/schemas/Currency'
        kind:
          $ref: '#/components/schemas/TransferAccountKind'
        institutionName: { type: string, maxLength: 120 }
        holderName: { type: string, maxLength: 120 }
        accountNumber: { type: string, maxLength: 60 }
        bic: { type: string, nullable: true, maxLength: 20 }
    StaffTransferAccount:
      allOf:
        - $ref: '#/components/schemas/TransferAccount'
        - {
            type: object,
            required: [currency, version],
            properties:
              {
                currency: { $ref: '#/components/schemas/Currency' },
                version: { $ref: '#/components/schemas/Version' },
              },
          }
    Transfer:
      allOf:
        - $ref: '#/components/schemas/Payment'
        - type: object
          required: [senderPhone, transactionId, accounts]
          properties:
            senderPhone:
              $ref: '#/components/schemas/NullableString'
            transactionId:
              $ref: '#/components/schemas/NullableString'
            accounts:
              {
                type: array,
                items: { $ref: '#/components/schemas/TransferAccount' },
              }
    StaffPayment:
      allOf:
        - $ref: '#/components/schemas/Payment'
        - type: object
          required:
            [
              userId,
              anonymized,
              requestedMinor,
              reviewReason,
              providerRef,
              senderPhone,
              transactionId,
            ]
          properties:
            userId:
              $ref: '#/components/schemas/NullableId'
            anonymized: { type: boolean }
            requestedMinor:
              {
                type: integer,
                nullable: true,
                description: The amount asked for when another arrived.,
              }
            reviewReason:
              $ref: '#/components/schemas/NullableString'
            providerRef:
              $ref: '#/components/schemas/NullableString'
            senderPhone:
              $ref: '#/components/schemas/NullableString'
            transactionId:
              $ref: '#/components/schemas/NullableString'
    StaffPaymentDetails:
      allOf:
        - $ref: '#/components/schemas/StaffPayment'
        - {
            type: object,
            required: [events],
            properties:
              {
                events:
                  {
                    type: array,
                    items: { $ref: '#/components/schemas/PaymentEvent' },
                  },
              },
          }
    PaymentEvent:
      type: object
      required:
        [
          id,
          type,
          source,
          amountMinor,
          reviewReason,
          occurredAt,
          recordedAt,
          staffUserName,
        ]
      properties:
        id: { type: integer }
        type:
          {
            type: string,
            enum:
              [
                failed,
                paid,
                refund_requested,
                refunded,
                review_required,
                membership_granted,
                review_resolved,
              ],
          }
        source: { type: string, enum: [webhook, reconciliation, staff, payer] }
        amountMinor: { type: integer, nullable: true }
        reviewReason:
          $ref: '#/components/schemas/NullableString'
        occurredAt:
          $ref: '#/components/schemas/Timestamp'
        recordedAt:
          $ref: '#/components/schemas/Timestamp'
        staffUserName:
          $ref: '#/components/schemas/NullableString'
    CashPaymentRequest:
      type: object
      description: >-
        The payer is `userId`, or else `payerName` and an optional `payerEmail`, which
        for a membership create an account. A membership's `amountMinor` defaults to the plan's price.
      required: [idempotencyKey, kind, currency, date]
      properties:
        idempotencyKey: { type: string, minLength: 1, maxLength: 255 }
        kind:
          $ref: '#/components/schemas/PaymentKind'
        currency:
          $ref: '#/components/schemas/Currency'
        date:
          $ref: '#/components/schemas/Date'
        amountMinor:
          $ref: '#/components/schemas/StaffAmountMinor'
        projectId:
          $ref: '#/components/schemas/NullableId'
        planId:
          $ref: '#/components/schemas/Id'
        anonymous: { type: boolean, default: true }
        userId:
          $ref: '#/components/schemas/NullableId'
        payerName: { type: string, nullable: true, maxLength: 120 }
        payerEmail: { type: string, nullable: true, maxLength: 320 }
        language: { type: string, enum: [en, fr], default: fr }
    LedgerTotal:
      type: object
      required: [currency, receivedMinor, refundedMinor, netMinor, paymentCount]
      properties:
        currency:
          $ref: '#/components/schemas/Currency'
        kind:
          $ref: '#/components/schemas/PaymentKind'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        projectId:
          $ref: '#/components/schemas/NullableId'
        projectTitle:
          $ref: '#/components/schemas/NullableString'
        receivedMinor: { type: integer }
        refundedMinor: { type: integer }
        netMinor: { type: integer }
        paymentCount: { type: integer }
    LedgerTotals:
      type: object
      required: [byCurrency, byKind, byMethod, byProject]
      properties:
        byCurrency:
          { type: array, items: { $ref: '#/components/schemas/LedgerTotal' } }
        byKind:
          { type: array, items: { $ref: '#/components/schemas/LedgerTotal' } }
        byMethod:
          { type: array, items: { $ref: '#/components/schemas/LedgerTotal' } }
        byProject:
          {
            type: array,
            description: Donations only.,
            items: { $ref: '#/components/schemas/LedgerTotal' },
          }
    RecordCreation:
      type: object
      properties:
        clientRequestId:
          {
            type: string,
            minLength: 1,
            maxLength: 100,
            description: A random string. A POST that repeats it creates no second record.,
          }
    ExpenseCategory:
      type: string
      enum:
        [works, equipment, supplies, people, transport, administration, other]
    ExpenseFields:
      type: object
      properties:
        projectId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Null for the general fund.,
          }
        date:
          $ref: '#/components/schemas/Date'
        category:
          $ref: '#/components/schemas/ExpenseCategory'
        label: { type: string, maxLength: 200 }
        amountMinor:
          $ref: '#/components/schemas/StaffAmountMinor'
        currency:
          $ref: '#/components/schemas/Currency'
    Expense:
      allOf:
        - $ref: '#/components/schemas/ExpenseFields'
        - {
            type: object,
            required:
              [id, projectId, date, category, label, amountMinor, currency],
            properties: { id: { $ref: '#/components/schemas/Id' } },
          }
    StaffExpense:
      allOf:
        - $ref: '#/components/schemas/Expense'
        - {
            type: object,
            required: [version],
            properties:
              {
                version: { $ref: '#/components/schemas/Version' },
                projectTitle: { $ref: '#/components/schemas/NullableString' },
              },
          }
    Spending:
      type: object
      required: [currency, raisedMinor, spentMinor, remainingMinor, categories]
      properties:
        currency:
          $ref: '#/components/schemas/Currency'
        raisedMinor: { type: integer }
        spentMinor: { type: integer }
        remainingMinor:
          {
            type: integer,
            description: Negative when more was spent than raised.,
          }
        categories:
          type: array
          description: Largest first. The amounts add up to `spentMinor`.
          items:
            type: object
            required: [category, amountMinor]
            properties:
              category:
                $ref: '#/components/schemas/ExpenseCategory'
              amountMinor: { type: integer }
