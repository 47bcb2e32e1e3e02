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
        excerpt: { type: string }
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
          required: [body, updates, recentDonations]
          properties:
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
