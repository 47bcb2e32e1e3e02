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
