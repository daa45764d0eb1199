openapi: 3.0.3
info:
  title: Stillspin API
  version: 1.0.0
  description: |
    The contract between the app and the server. `npm run generate` derives the Go
    handler interface and the app's types from it.

    - A missing, expired or revoked token gives 401 `unauthorized`.
    - Another account's ID, in a path, query or body, gives 404 `not_found`.
    - With plan `none` or `canceled`, writes give 403 `read_only`, except operations
      with `x-allow-read-only`. Of an alert update, only `readAt` is allowed.
    - Text that contains U+0000 gives 400 `invalid_request`.
    - An optional property without a value is omitted.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report that the process is running.
      security: []
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report that PostgreSQL and Redis are reachable.
      security: []
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /auth/code/request:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Email a six-digit code that lasts 10 minutes.
      description: 404 `account_not_found`, 403 `deletion_pending`, 429 `too_many_requests`, 503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /auth/code/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a code for a session token.
      description: 400 `wrong_code` with `remainingAttemptCount` (and `nextAllowedAt` when that is 0), 400 `code_expired`, 429 `too_many_attempts`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/request:
    post:
      operationId: beginPasskeySignIn
      tags: [auth]
      summary: Create a challenge for a discoverable passkey.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/verify:
    post:
      operationId: finishPasskeySignIn
      tags: [auth]
      summary: Exchange a signed challenge for a session token.
      description: 400 `passkey_rejected`, 403 `deletion_pending`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyResponse' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      tags: [auth]
      x-allow-read-only: true
      summary: Revoke the request's token and remove its device.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /passkeys:
    get:
      operationId: listPasskeys
      tags: [auth]
      summary: List the account's passkeys.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: finishPasskeyRegistration
      tags: [auth]
      x-allow-read-only: true
      summary: Store the passkey that answers a registration challenge.
      description: 400 `passkey_rejected`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyRegistration' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Passkey' }
        default: { $ref: '#/components/responses/Error' }
  /passkeys/challenge:
    post:
      operationId: beginPasskeyRegistration
      tags: [auth]
      x-allow-read-only: true
      summary: Create a challenge for a new passkey.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /passkeys/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deletePasskey
      tags: [auth]
      x-allow-read-only: true
      summary: Remove a passkey.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /web-links:
    post:
      operationId: createWebLink
      tags: [account]
      x-allow-read-only: true
      summary: Create a website address that signs the user in once, within 60 seconds.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WebLinkRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebLink' }
        default: { $ref: '#/components/responses/Error' }
  /workspace:
    get:
      operationId: getWorkspace
      tags: [account]
      summary: Get the account, its prefs and every artist's status.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Workspace' }
        default: { $ref: '#/components/responses/Error' }
  /prefs:
    patch:
      operationId: updatePrefs
      tags: [account]
      x-allow-read-only: true
      summary: Change the given prefs.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PrefsUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Prefs' }
        default: { $ref: '#/components/responses/Error' }
  /account/deletion:
    post:
      operationId: requestAccountDeletion
      tags: [account]
      x-allow-read-only: true
      summary: Revoke every token and schedule the account's purge in 30 days.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /devices:
    post:
      operationId: registerDevice
      tags: [push]
      x-allow-read-only: true
      summary: Bind an installation's device token to the session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /push-messages:
    get:
      operationId: listPushMessages
      tags: [push]
      summary: List the messages that the session's device has not displayed, oldest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushMessageList' }
        default: { $ref: '#/components/responses/Error' }
  /push-messages/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: acknowledgePushMessage
      tags: [push]
      x-allow-read-only: true
      summary: Remove a message that the device has displayed.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      tags: [events]
      summary: Upgrade to a WebSocket whose text messages are `Event` objects.
      responses:
        '101':
          description: Switching Protocols
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Error' }
  /distributors:
    get:
      operationId: listDistributors
      tags: [reference]
      summary: List the distributors by name, with "Other" last.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DistributorList' }
        default: { $ref: '#/components/responses/Error' }
  /platforms:
    get:
      operationId: listPlatforms
      tags: [reference]
      summary: List each platform's dashboard and report channels.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlatformList' }
        default: { $ref: '#/components/responses/Error' }
  /artists/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateArtist
      tags: [artists]
      summary: Change the given artist settings.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ArtistUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Artist' }
        default: { $ref: '#/components/responses/Error' }
  /artists/{id}/overview:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getArtistOverview
      tags: [artists]
      summary: Summarize the artist's listings by release and by platform.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Overview' }
        default: { $ref: '#/components/responses/Error' }
  /artists/{id}/releases:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReleases
      tags: [releases]
      summary: List the artist's releases, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReleaseList' }
        default: { $ref: '#/components/responses/Error' }
  /releases/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getRelease
      tags: [releases]
      summary: Get a release with its tracks and its listings on monitored platforms.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReleaseDetail' }
        default: { $ref: '#/components/responses/Error' }
  /releases/{id}/listings/{platform}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/PlatformPath'
    patch:
      operationId: updateListing
      tags: [releases]
      summary: Mark a listing as not delivered, or undo the mark.
      description: 409 `invalid_state` when the listing has been live.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReleaseDetail' }
        default: { $ref: '#/components/responses/Error' }
  /releases/{id}/listings/{platform}/history:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/PlatformPath'
    get:
      operationId: listListingEvents
      tags: [releases]
      summary: List a listing's transitions, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingEventList' }
        default: { $ref: '#/components/responses/Error' }
  /releases/{id}/checks:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createCheck
      tags: [checks]
      summary: Queue a check of one release.
      description: 409 `check_running` with `check`, or else 429 `checked_recently`. Neither creates a record.
      responses:
        '202':
          description: Accepted
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Check' }
        default: { $ref: '#/components/responses/Error' }
  /checks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCheck
      tags: [checks]
      summary: Get a check and its progress per platform.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Check' }
        default: { $ref: '#/components/responses/Error' }
  /artists/{id}/alerts:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listAlerts
      tags: [alerts]
      summary: List the artist's alerts on monitored platforms, unread first, then newest first.
      parameters:
        - $ref: '#/components/parameters/AlertTypeFilter'
        - $ref: '#/components/parameters/AlertStateFilter'
        - $ref: '#/components/parameters/GroupIdFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertList' }
        default: { $ref: '#/components/responses/Error' }
  /alerts/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAlert
      tags: [alerts]
      summary: Get one alert.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alert' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAlert
      tags: [alerts]
      x-allow-read-only: true
      summary: Close one alert or mark it read.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alert' }
        default: { $ref: '#/components/responses/Error' }
  /alert-groups:
    get:
      operationId: listAlertGroups
      tags: [alerts]
      summary: List the alert groups of one artist or of all, unread first, then newest first.
      parameters:
        - $ref: '#/components/parameters/ArtistIdFilter'
        - $ref: '#/components/parameters/AlertTypeFilter'
        - $ref: '#/components/parameters/AlertStateFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertGroupList' }
        default: { $ref: '#/components/responses/Error' }
  /alert-groups/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getAlertGroup
      tags: [alerts]
      summary: Get one alert group.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertGroup' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAlertGroup
      tags: [alerts]
      x-allow-read-only: true
      summary: Close every open alert of a group or mark them all read.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertGroup' }
        default: { $ref: '#/components/responses/Error' }
  /read-marks:
    post:
      operationId: markAlertsRead
      tags: [alerts]
      x-allow-read-only: true
      summary: Mark every unread alert up to a detection time as read.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BulkReadMark' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /artists/{id}/reports:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReports
      tags: [reports]
      summary: List the artist's reports, most recently updated first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportList' }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    post:
      operationId: createReport
      tags: [reports]
      summary: Create a draft with a client-generated ID.
      description: A repeated request returns the stored report unchanged. 410 `report_deleted` when that ID was deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportCreation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
  /reports/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getReport
      tags: [reports]
      summary: Get one report.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateReport
      tags: [reports]
      summary: Change the given fields.
      description: 409 `invalid_state` for a backward transition, closing an unsent report or an edit after sending; repeating the last update succeeds. 422 `report_incomplete` when a ready or sent report has an empty body, an invalid recipient, no platform or, except for `wrong_profile`, no release. A `copy` takes one platform.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReport
      tags: [reports]
      summary: Delete an unsent report.
      description: Repeating the request succeeds. 409 `invalid_state` after sending.
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Error' }
  /artists/{id}/moves:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMoves
      tags: [moves]
      summary: List the artist's moves, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MoveList' }
        default: { $ref: '#/components/responses/Error' }
  /moves:
    post:
      operationId: createMove
      tags: [moves]
      summary: Freeze a release's move kit and start watching for its new version.
      description: 409 `move_active` when the release already has an active move.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MoveCreation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Move' }
        default: { $ref: '#/components/responses/Error' }
  /moves/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getMove
      tags: [moves]
      summary: Get one move.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Move' }
        default: { $ref: '#/components/responses/Error' }
  /moves/{id}/platforms/{platform}/confirmation:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/PlatformPath'
    post:
      operationId: confirmMovePlatform
      tags: [moves]
      summary: Record that the user has seen the new version on a platform.
      description: 409 `invalid_state` unless the platform is waiting or found.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Move' }
        default: { $ref: '#/components/responses/Error' }
  /moves/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: cancelMove
      tags: [moves]
      summary: Stop watching and leave the release unchanged.
      description: 409 `invalid_state` when the move has ended.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Move' }
        default: { $ref: '#/components/responses/Error' }
  /moves/{id}/finish:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: finishMove
      tags: [moves]
      summary: Adopt the new distributor, UPC and listings.
      description: 409 `invalid_state` when the move has ended.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Move' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    PlatformPath:
      name: platform
      in: path
      required: true
      schema: { $ref: '#/components/schemas/PlatformCode' }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 500 }
    Limit:
      name: limit
      in: query
      description: The page size, 50 when omitted.
      schema: { type: integer, minimum: 1, maximum: 500 }
    ArtistIdFilter:
      name: artistId
      in: query
      schema: { $ref: '#/components/schemas/Uuid' }
    GroupIdFilter:
      name: groupId
      in: query
      schema: { $ref: '#/components/schemas/Uuid' }
    AlertTypeFilter:
      name: type
      in: query
      schema: { $ref: '#/components/schemas/AlertType' }
    AlertStateFilter:
      name: state
      in: query
      schema: { $ref: '#/components/schemas/AlertState' }
  responses:
    Error:
      description: The request failed. A 429 has a `Retry-After` header.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    Uuid:
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    NextCursor:
      type: string
      nullable: true
      description: Null on the last page.
    Upc:
      type: string
      x-go-type: model.UPC
    Isrc:
      type: string
      maxLength: 12
      description: Empty when not known.
      x-go-type: model.ISRC
    ReleaseDate:
      type: string
      description: A calendar date without a time zone, at year, month or day precision.
      pattern: '^\d{4}(-\d{2}){0,2}$'
      x-go-type: model.ReleaseDate
    Market:
      type: string
      description: An ISO 3166-1 alpha-2 code.
      pattern: '^[A-Z]{2}$'
    PlatformCode:
      type: string
      enum:
        [
          spotify,
          apple_music,
          youtube_music,
          amazon_music,
          deezer,
          tidal,
          soundcloud,
          pandora,
        ]
      x-go-type: model.PlatformCode

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - unauthorized
        - read_only
        - not_found
        - invalid_state
        - too_many_requests
        - account_not_found
        - deletion_pending
        - wrong_code
        - code_expired
        - too_many_attempts
        - mail_unavailable
        - passkey_rejected
        - check_running
        - checked_recently
        - report_deleted
        - report_incomplete
        - move_active
        - unavailable
        - internal_error
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical text. Clients branch on `code` and write their own.
        nextAllowedAt: { type: string, format: date-time }
        remainingAttemptCount: { type: integer }
        check: { $ref: '#/components/schemas/Check' }

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, minLength: 3, maxLength: 320 }
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, minLength: 3, maxLength: 320 }
        code: { type: string, pattern: '^\d{6}$' }
    Session:
      type: object
      required: [token, accountId]
      properties:
        token: { type: string }
        accountId: { $ref: '#/components/schemas/Uuid' }
    WebAuthnDocument:
      type: object
      description: Options or a credential in WebAuthn's JSON form, without a `publicKey` wrapper.
      additionalProperties: true
      x-go-type: json.RawMessage
    PasskeyChallenge:
      type: object
      required: [challengeId, options]
      properties:
        challengeId: { $ref: '#/components/schemas/Uuid' }
        options: { $ref: '#/components/schemas/WebAuthnDocument' }
    PasskeyResponse:
      type: object
      required: [challengeId, credential]
      properties:
        challengeId: { $ref: '#/components/schemas/Uuid' }
        credential: { $ref: '#/components/schemas/WebAuthnDocument' }
    PasskeyRegistration:
      allOf:
        - $ref: '#/components/schemas/PasskeyResponse'
        - type: object
          required: [name]
          properties:
            name: { type: string, minLength: 1, maxLength: 100 }
    Passkey:
      type: object
      required: [id, name, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
    PasskeyList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Passkey' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    PlanStatus:
      type: string
      enum: [trial, active, past_due, canceled, none]
      x-go-type: model.PlanStatus
    Account:
      type: object
      required: [id, email, planName, planStatus]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        planName: { type: string }
        planStatus: { $ref: '#/components/schemas/PlanStatus' }
        trialEndsAt: { type: string, format: date-time }
        deletionRequestedAt: { type: string, format: date-time }
    ThemePreference:
      type: string
      enum: [system, light, dark]
      x-go-type: model.ThemePreference
    Prefs:
      type: object
      required: [emailAlerts, pushOn, theme]
      properties:
        emailAlerts: { type: boolean }
        pushOn: { type: boolean }
        theme: { $ref: '#/components/schemas/ThemePreference' }
        currentArtistId: { $ref: '#/components/schemas/Uuid' }
    PrefsUpdate:
      type: object
      additionalProperties: false
      properties:
        emailAlerts: { type: boolean }
        pushOn: { type: boolean }
        theme: { $ref: '#/components/schemas/ThemePreference' }
        currentArtistId: { $ref: '#/components/schemas/Uuid' }
    Workspace:
      type: object
      required: [account, prefs, artists]
      properties:
        account: { $ref: '#/components/schemas/Account' }
        prefs: { $ref: '#/components/schemas/Prefs' }
        artists:
          type: array
          items: { $ref: '#/components/schemas/Artist' }
    WebPage:
      type: string
      enum:
        [setup, plan, artists, distributor, profiles, import, releases, alerts]
      x-go-type: model.WebPage
    WebLinkRequest:
      type: object
      required: [page]
      properties:
        page: { $ref: '#/components/schemas/WebPage' }
        artistId: { $ref: '#/components/schemas/Uuid' }
    WebLink:
      type: object
      required: [url]
      properties:
        url: { type: string }

    DeviceRegistration:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 16, maxLength: 500 }
    PushMessage:
      type: object
      description: A tap opens `alertGroupId` if present, else `releaseId`, else the artist.
      required: [id, title, body, artistId]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        body: { type: string }
        artistId: { $ref: '#/components/schemas/Uuid' }
        alertGroupId: { $ref: '#/components/schemas/Uuid' }
        releaseId: { $ref: '#/components/schemas/Uuid' }
    PushMessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PushMessage' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Event:
      type: object
      description: Names data that changed. Without `artistId` it can concern any artist.
      required: [topic]
      properties:
        topic:
          type: string
          enum: [check, alerts, reports, moves, workspace, prefs, push]
        artistId: { $ref: '#/components/schemas/Uuid' }

    ArtistStatus:
      type: string
      enum: [green, amber, red, grey]
      x-go-type: model.ArtistStatus
    Artist:
      type: object
      description: The alert counts are of alert groups on monitored platforms, as the Alerts tab lists them.
      required:
        [
          id,
          name,
          market,
          monitoringOn,
          monitoredPlatforms,
          status,
          isChecking,
          isCheckOverdue,
          hasCheckFailed,
          releaseCount,
          openAlertCount,
          openTakedownCount,
          unreadAlertCount,
          openReportCount,
          activeMoveCount,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        coverUrl:
          {
            type: string,
            description: The cover of the newest release that has one.,
          }
        distributorId: { type: string }
        market: { $ref: '#/components/schemas/Market' }
        monitoringOn: { type: boolean }
        monitoredPlatforms:
          type: array
          items: { $ref: '#/components/schemas/PlatformCode' }
        lastCheckAt: { type: string, format: date-time }
        nextCheckAt:
          type: string
          format: date-time
          description: Omitted while the status is grey.
        status: { $ref: '#/components/schemas/ArtistStatus' }
        isChecking: { type: boolean }
        isCheckOverdue: { type: boolean }
        hasCheckFailed:
          type: boolean
          description: No platform answered the last scheduled check.
        releaseCount: { type: integer }
        openAlertCount: { type: integer }
        openTakedownCount: { type: integer }
        unreadAlertCount: { type: integer, description: Open and unread. }
        openReportCount: { type: integer }
        activeMoveCount: { type: integer }
    ArtistUpdate:
      type: object
      additionalProperties: false
      properties:
        distributorId: { type: string, minLength: 1, maxLength: 100 }
        market: { $ref: '#/components/schemas/Market' }
        monitoringOn: { type: boolean }
        monitoredPlatforms:
          type: array
          minItems: 1
          uniqueItems: true
          items: { $ref: '#/components/schemas/PlatformCode' }
    UnknownReason:
      type: string
      enum:
        [
          not_configured,
          not_checked_yet,
          confirming,
          credentials_rejected,
          rate_limited,
          quota_exhausted,
          timeout,
          unavailable,
          invalid_response,
          unverifiable,
          profile_required,
          market_unsupported,
          platform_incident,
          deferred,
          overdue,
        ]
      x-go-type: model.UnknownReason
    Overview:
      type: object
      required:
        [
          releaseCount,
          liveEverywhereCount,
          missingSomewhereCount,
          takenDownCount,
          upcomingCount,
          platforms,
        ]
      properties:
        releaseCount:
          { type: integer, description: Includes upcoming releases. }
        liveEverywhereCount: { type: integer }
        missingSomewhereCount: { type: integer }
        takenDownCount:
          type: integer
          description: Releases that are missing where they used to be live.
        upcomingCount: { type: integer }
        platforms:
          type: array
          items: { $ref: '#/components/schemas/PlatformOverview' }
    PlatformOverview:
      type: object
      description: '`unknownReason` is present when any listing lacks a current, conclusive result. `status` is then grey instead of green.'
      required:
        [platform, status, liveCount, missingCount, unknownCount, hasProfile]
      properties:
        platform: { $ref: '#/components/schemas/PlatformCode' }
        status: { $ref: '#/components/schemas/ArtistStatus' }
        liveCount: { type: integer }
        missingCount: { type: integer }
        unknownCount: { type: integer }
        unknownReason: { $ref: '#/components/schemas/UnknownReason' }
        hasProfile:
          type: boolean
          description: Without a profile, the platform is not scanned for wrong credits.
        scanFailureReason: { $ref: '#/components/schemas/UnknownReason' }

    ReleaseType:
      type: string
      enum: [single, ep, album]
      x-go-type: model.ReleaseType
    ListingState:
      type: string
      enum: [live, missing, changed, unknown, upcoming, not_delivered]
      x-go-type: model.ListingState
    MatchMethod:
      type: string
      enum: [upc, isrc, title]
      x-go-type: model.MatchMethod
    Recording:
      type: object
      required: [title, isrc]
      x-go-type: model.Recording
      properties:
        title: { type: string, maxLength: 1000 }
        isrc: { $ref: '#/components/schemas/Isrc' }
    ListingSummary:
      type: object
      description: '`unknownReason` is also present when the last lookup was inconclusive and an earlier state still shows.'
      required: [platform, state]
      properties:
        platform: { $ref: '#/components/schemas/PlatformCode' }
        state: { $ref: '#/components/schemas/ListingState' }
        unknownReason: { $ref: '#/components/schemas/UnknownReason' }
        unplayableTrackCount: { type: integer, minimum: 1 }
    Release:
      type: object
      required:
        [
          id,
          artistId,
          title,
          type,
          upc,
          originalDate,
          isUpcoming,
          liveCount,
          monitoredCount,
          coverage,
          recordings,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        artistId: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        type: { $ref: '#/components/schemas/ReleaseType' }
        upc: { $ref: '#/components/schemas/Upc' }
        originalDate: { $ref: '#/components/schemas/ReleaseDate' }
        coverUrl:
          { type: string, description: A path relative to the API address. }
        distributorId: { type: string }
        isUpcoming: { type: boolean }
        liveCount: { type: integer, description: Live and changed listings. }
        monitoredCount:
          type: integer
          description: Monitored platforms, without those marked as not delivered.
        coverage:
          type: array
          items: { $ref: '#/components/schemas/ListingSummary' }
        recordings:
          type: array
          items: { $ref: '#/components/schemas/Recording' }
    ReleaseList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Release' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ReleaseDetail:
      allOf:
        - $ref: '#/components/schemas/Release'
        - type: object
          required: [tracks, listings]
          properties:
            tracks:
              type: array
              items: { $ref: '#/components/schemas/Track' }
            listings:
              type: array
              items: { $ref: '#/components/schemas/Listing' }
            lastUserCheck: { $ref: '#/components/schemas/Check' }
            activeMoveId: { $ref: '#/components/schemas/Uuid' }
    Track:
      type: object
      required: [id, title, isrc, position, unplayableOn]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        isrc: { $ref: '#/components/schemas/Isrc' }
        position: { type: integer }
        unplayableOn:
          type: array
          items: { $ref: '#/components/schemas/PlatformCode' }
    Snapshot:
      type: object
      required: [title, date, artistName, trackCount]
      x-go-type: model.Snapshot
      properties:
        title: { type: string }
        date: { type: string, description: Empty when the platform shows none. }
        artistName: { type: string }
        trackCount: { type: integer }
        restrictedTrackCount: { type: integer }
    Listing:
      allOf:
        - $ref: '#/components/schemas/ListingSummary'
        - type: object
          required: [id, releaseId, hasBeenLive, isBlockedInMarket]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            releaseId: { $ref: '#/components/schemas/Uuid' }
            url: { type: string }
            lastSeenAt: { type: string, format: date-time }
            firstMissedAt: { type: string, format: date-time }
            recheckAt:
              type: string
              format: date-time
              description: When a first miss will be checked again.
            snapshot: { $ref: '#/components/schemas/Snapshot' }
            matchedBy: { $ref: '#/components/schemas/MatchMethod' }
            hasBeenLive: { type: boolean }
            isBlockedInMarket: { type: boolean }
    ListingUpdate:
      type: object
      required: [isNotDelivered]
      properties:
        isNotDelivered: { type: boolean }
    ListingEventType:
      type: string
      enum:
        [
          first_seen,
          changed,
          change_reverted,
          missing,
          blocked,
          back,
          track_unplayable,
          track_back,
          moved,
        ]
      x-go-type: model.ListingEventType
    ListingEvent:
      type: object
      required: [id, type, occurredAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/ListingEventType' }
        occurredAt: { type: string, format: date-time }
        changes:
          type: array
          items: { $ref: '#/components/schemas/FieldChange' }
        recordings:
          type: array
          items: { $ref: '#/components/schemas/Recording' }
    ListingEventList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ListingEvent' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    CheckState:
      type: string
      enum: [queued, running, done, failed]
      x-go-type: model.CheckState
    Check:
      type: object
      required: [id, artistId, requestedBy, state, startedAt, platforms]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        artistId: { $ref: '#/components/schemas/Uuid' }
        releaseId: { $ref: '#/components/schemas/Uuid' }
        requestedBy:
          type: string
          enum: [schedule, user]
          x-go-type: model.CheckRequester
        state: { $ref: '#/components/schemas/CheckState' }
        startedAt: { type: string, format: date-time }
        finishedAt: { type: string, format: date-time }
        error: { type: string, description: Text for the user. }
        platforms:
          type: array
          items: { $ref: '#/components/schemas/CheckPlatform' }
    CheckPlatform:
      type: object
      description: '`state` is `failed` when every lookup on the platform was inconclusive.'
      required: [platform, state, foundCount, absentCount, inconclusiveCount]
      properties:
        platform: { $ref: '#/components/schemas/PlatformCode' }
        state: { $ref: '#/components/schemas/CheckState' }
        foundCount: { type: integer }
        absentCount: { type: integer }
        inconclusiveCount: { type: integer }
        unknownReason: { $ref: '#/components/schemas/UnknownReason' }

    AlertType:
      type: string
      enum: [takedown, wrong_credit, detail_change, move_mismatch]
      x-go-type: model.AlertType
    AlertKind:
      type: string
      description: The rule that raised the alert. The first four are takedowns and the next two wrong credits.
      enum:
        [
          release_removed,
          market_blocked,
          track_unplayable,
          release_no_show,
          foreign_release,
          misfiled_release,
          details_changed,
          move_mismatch,
        ]
      x-go-type: model.AlertKind
    AlertSeverity:
      type: string
      enum: [low, medium, high]
      x-go-type: model.Severity
    AlertState:
      type: string
      enum: [open, resolved, dismissed]
      x-go-type: model.AlertState
    ChangedField:
      type: string
      enum: [title, date, artistName, trackCount, playback, upc, isrcs]
      x-go-type: model.ChangedField
    FieldChange:
      type: object
      description: In a move, `before` is the expected value. `isrcs` values are separated by commas.
      required: [field, before, after]
      x-go-type: model.FieldChange
      properties:
        field: { $ref: '#/components/schemas/ChangedField' }
        before: { type: string, maxLength: 10000 }
        after: { type: string, maxLength: 10000 }
    Evidence:
      type: object
      description: '`field`, `before` and `after` repeat the first of `changes`, and `foundIsrc` the first of `recordings`.'
      x-go-type: model.Evidence
      properties:
        url: { type: string }
        field: { $ref: '#/components/schemas/ChangedField' }
        before: { type: string }
        after: { type: string }
        changes:
          type: array
          items: { $ref: '#/components/schemas/FieldChange' }
        foundTitle: { type: string }
        foundIsrc: { $ref: '#/components/schemas/Isrc' }
        foundUpc: { $ref: '#/components/schemas/Upc' }
        foundArtistName: { type: string }
        foundProfileUrl: { type: string }
        profileUrl: { type: string, description: The artist's own profile. }
        recordings:
          type: array
          items: { $ref: '#/components/schemas/Recording' }
        matchedBy: { $ref: '#/components/schemas/MatchMethod' }
        market: { $ref: '#/components/schemas/Market' }
        lastSeenAt: { type: string, format: date-time }
        firstMissedAt: { type: string, format: date-time }
        isExpired:
          type: boolean
          description: The platform's retention rule removed the details.
    Alert:
      type: object
      required:
        [
          id,
          groupId,
          artistId,
          type,
          kind,
          severity,
          state,
          platform,
          title,
          summary,
          detectedAt,
          evidence,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        groupId: { $ref: '#/components/schemas/Uuid' }
        artistId: { $ref: '#/components/schemas/Uuid' }
        releaseId: { $ref: '#/components/schemas/Uuid' }
        releaseTitle: { type: string }
        coverUrl: { type: string }
        moveId: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/AlertType' }
        kind: { $ref: '#/components/schemas/AlertKind' }
        severity: { $ref: '#/components/schemas/AlertSeverity' }
        state: { $ref: '#/components/schemas/AlertState' }
        platform: { $ref: '#/components/schemas/PlatformCode' }
        title: { type: string }
        summary: { type: string }
        detectedAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
        causeEndedAt:
          type: string
          format: date-time
          description: When a check saw that the problem is over.
        evidence: { $ref: '#/components/schemas/Evidence' }
    AlertList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Alert' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    LikelyCause:
      type: string
      enum: [none, distributor_account, release_claim, delivery]
      x-go-type: model.LikelyCause
    AlertGroup:
      type: object
      description: |
        Alerts with one cause. A single alert is a group of one. While any alert is
        open, the counts and text describe the open ones.
      required:
        [
          id,
          artistId,
          type,
          kind,
          severity,
          state,
          title,
          summary,
          advice,
          likelyCause,
          alertCount,
          releaseCount,
          platforms,
          detectedAt,
          firstAlert,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        artistId: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/AlertType' }
        kind: { $ref: '#/components/schemas/AlertKind' }
        severity: { $ref: '#/components/schemas/AlertSeverity' }
        state: { $ref: '#/components/schemas/AlertState' }
        title: { type: string }
        summary: { type: string }
        advice:
          { type: string, description: The next step in the user's words. }
        likelyCause: { $ref: '#/components/schemas/LikelyCause' }
        alertCount: { type: integer }
        releaseCount: { type: integer }
        platforms:
          type: array
          items: { $ref: '#/components/schemas/PlatformCode' }
        detectedAt:
          type: string
          format: date-time
          description: The detection time of the newest alert.
        readAt: { type: string, format: date-time }
        firstAlert: { $ref: '#/components/schemas/Alert' }
    AlertGroupList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AlertGroup' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    AlertUpdate:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        state:
          type: string
          enum: [resolved, dismissed]
          x-go-type: model.AlertState
        claim:
          type: string
          description: Dismisses a foreign release on every platform and remembers its recordings.
          enum: [mine, featured]
          x-go-type: model.RecordingClaim
        readAt:
          type: string
          format: date-time
          description: The newest value wins. A future time is clamped to the server's.
        detectedUntil:
          type: string
          format: date-time
          description: On a group, the `detectedAt` that the user saw; the update leaves out later alerts. Defaults to `readAt`.
    BulkReadMark:
      type: object
      required: [readAt, detectedUntil]
      properties:
        artistId: { $ref: '#/components/schemas/Uuid' }
        readAt: { type: string, format: date-time }
        detectedUntil:
          type: string
          format: date-time
          description: The newest `detectedAt` that the user saw, so that a replay leaves later alerts unread.

    Distributor:
      type: object
      required: [id, name]
      properties:
        id:
          {
            type: string,
            description: 'A slug such as `distrokid` or `other`.',
          }
        name: { type: string }
        supportEmail: { type: string }
        supportUrl: { type: string }
    DistributorList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Distributor' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    ReportChannel:
      type: object
      description: Where a platform accepts one kind of report. Empty when none is verified.
      properties:
        email: { type: string }
        url: { type: string }
    DashboardLink:
      type: object
      required: [label, url]
      properties:
        label: { type: string }
        url: { type: string }
    Platform:
      type: object
      required:
        [code, isEnabled, dashboard, copyrightChannel, wrongProfileChannel]
      properties:
        code: { $ref: '#/components/schemas/PlatformCode' }
        isEnabled:
          { type: boolean, description: The operator has configured it. }
        dashboard: { $ref: '#/components/schemas/DashboardLink' }
        copyrightChannel: { $ref: '#/components/schemas/ReportChannel' }
        wrongProfileChannel: { $ref: '#/components/schemas/ReportChannel' }
    PlatformList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Platform' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    ReportKind:
      type: string
      enum: [missing_release, copy, wrong_profile, wrong_details]
      x-go-type: model.ReportKind
    ReportState:
      type: string
      enum: [draft, ready, sent_by_user, closed]
      x-go-type: model.ReportState
    DeliveryMethod:
      type: string
      description: With `form`, the recipient is not validated.
      enum: [email, form]
      x-go-type: model.DeliveryMethod
    ReportFacts:
      type: object
      description: What the user confirmed in step 2. The app writes the draft from it; the server only stores it.
      additionalProperties: false
      x-go-type: json.RawMessage
      properties:
        distributorAccount: { type: string, maxLength: 320 }
        hasNotRequestedTakedown: { type: boolean }
        recordings:
          type: array
          items: { $ref: '#/components/schemas/Recording' }
        corrections:
          type: array
          items: { $ref: '#/components/schemas/FieldChange' }
        profileUrl: { type: string, maxLength: 2000 }
        wrongProfileUrl: { type: string, maxLength: 2000 }
        contentUrl: { type: string, maxLength: 2000 }
        contentTitle: { type: string, maxLength: 1000 }
        contentUpc: { type: string, maxLength: 50 }
        explanation: { type: string, maxLength: 5000 }
        legalName: { type: string, maxLength: 200 }
        postalAddress: { type: string, maxLength: 500 }
        phoneNumber: { type: string, maxLength: 50 }
        signature: { type: string, maxLength: 200 }
        hasGoodFaithBelief: { type: boolean }
        isAccurateAndAuthorized: { type: boolean }
    ReportUpdate:
      type: object
      properties:
        releaseIds:
          type: array
          x-go-name: ReleaseIDs
          maxItems: 2000
          uniqueItems: true
          items: { $ref: '#/components/schemas/Uuid' }
        platforms:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/PlatformCode' }
        step: { type: integer, minimum: 1, maximum: 4 }
        state: { $ref: '#/components/schemas/ReportState' }
        facts: { $ref: '#/components/schemas/ReportFacts' }
        deliveryMethod: { $ref: '#/components/schemas/DeliveryMethod' }
        recipient: { type: string, maxLength: 320 }
        subject: { type: string, maxLength: 1000 }
        body: { type: string, maxLength: 500000 }
        isBodyEdited: { type: boolean }
        followedUpAt: { type: string, format: date-time }
    ReportCreation:
      allOf:
        - $ref: '#/components/schemas/ReportUpdate'
        - type: object
          required: [id, artistId, kind]
          properties:
            id: { $ref: '#/components/schemas/Uuid' }
            artistId: { $ref: '#/components/schemas/Uuid' }
            kind: { $ref: '#/components/schemas/ReportKind' }
            alertGroupId: { $ref: '#/components/schemas/Uuid' }
    ProblemState:
      type: string
      description: Whether checks still see the reported problem. A copy cannot be observed.
      enum: [present, ended, unknown]
      x-go-type: model.ProblemState
    Report:
      type: object
      description: '`releaseId`, `releaseTitle` and `coverUrl` describe the first of `releaseIds`.'
      required:
        [
          id,
          artistId,
          kind,
          releaseIds,
          platforms,
          step,
          state,
          facts,
          deliveryMethod,
          recipient,
          subject,
          body,
          isBodyEdited,
          problemState,
          updatedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        artistId: { $ref: '#/components/schemas/Uuid' }
        alertGroupId: { $ref: '#/components/schemas/Uuid' }
        kind: { $ref: '#/components/schemas/ReportKind' }
        releaseIds:
          type: array
          x-go-name: ReleaseIDs
          items: { $ref: '#/components/schemas/Uuid' }
        releaseId: { $ref: '#/components/schemas/Uuid' }
        releaseTitle: { type: string }
        coverUrl: { type: string }
        platforms:
          type: array
          items: { $ref: '#/components/schemas/PlatformCode' }
        step: { type: integer }
        state: { $ref: '#/components/schemas/ReportState' }
        facts: { $ref: '#/components/schemas/ReportFacts' }
        deliveryMethod: { $ref: '#/components/schemas/DeliveryMethod' }
        recipient: { type: string }
        subject: { type: string }
        body: { type: string }
        isBodyEdited: { type: boolean }
        problemState: { $ref: '#/components/schemas/ProblemState' }
        sentAt: { type: string, format: date-time }
        followedUpAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ReportList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Report' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    MoveReason:
      type: string
      enum: [distributor_switch, reupload]
      x-go-type: model.MoveReason
    MoveState:
      type: string
      enum: [watching, partly_matched, matched, mismatch, canceled, done]
      x-go-type: model.MoveState
    MovePlatformState:
      type: string
      enum: [waiting, found, matched, mismatch]
      x-go-type: model.MovePlatformState
    MoveCreation:
      type: object
      required: [releaseId, reason, newDistributorId, expectedDate]
      properties:
        releaseId: { $ref: '#/components/schemas/Uuid' }
        reason: { $ref: '#/components/schemas/MoveReason' }
        newDistributorId: { type: string, minLength: 1, maxLength: 100 }
        expectedDate: { $ref: '#/components/schemas/ReleaseDate' }
    MoveKit:
      type: object
      required: [title, artistName, upc, originalDate, recordings]
      x-go-type: model.MoveKit
      properties:
        title: { type: string }
        artistName: { type: string }
        upc: { $ref: '#/components/schemas/Upc' }
        originalDate: { $ref: '#/components/schemas/ReleaseDate' }
        recordings:
          type: array
          items: { $ref: '#/components/schemas/Recording' }
    MoveVerdict:
      type: string
      description: |
        The first that applies: a platform mismatches; a matched platform has other
        ISRCs; a platform is waiting or found; in a distributor switch, the old
        version is already gone everywhere; both versions have been live for less
        than five days; otherwise ready.
      enum:
        [
          mismatch,
          isrc_warning,
          waiting,
          old_version_removed,
          overlapping,
          ready,
        ]
      x-go-type: model.MoveVerdict
    UnverifiedReason:
      type: string
      description: Why a found version is not matched.
      enum: [no_identifiers, never_overlapped, wrong_profile]
      x-go-type: model.UnverifiedReason
    MovePlatform:
      type: object
      required:
        [
          platform,
          state,
          differences,
          hasIsrcWarning,
          isDateUnverifiable,
          isConfirmedByUser,
          isOldVersionLive,
        ]
      properties:
        platform: { $ref: '#/components/schemas/PlatformCode' }
        state: { $ref: '#/components/schemas/MovePlatformState' }
        url:
          type: string
          description: The new version, or the current listing while waiting.
        provider: { type: string }
        differences:
          type: array
          items: { $ref: '#/components/schemas/FieldChange' }
        hasIsrcWarning: { type: boolean }
        isDateUnverifiable: { type: boolean }
        isConfirmedByUser: { type: boolean }
        isOldVersionLive: { type: boolean }
        unverifiedReason: { $ref: '#/components/schemas/UnverifiedReason' }
        unknownReason: { $ref: '#/components/schemas/UnknownReason' }
        foundAt: { type: string, format: date-time }
    Move:
      type: object
      required:
        [
          id,
          artistId,
          releaseId,
          reason,
          newDistributorId,
          expectedDate,
          state,
          verdict,
          isOverdue,
          kit,
          perPlatform,
          platforms,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        artistId: { $ref: '#/components/schemas/Uuid' }
        releaseId: { $ref: '#/components/schemas/Uuid' }
        coverUrl: { type: string }
        reason: { $ref: '#/components/schemas/MoveReason' }
        oldDistributorId: { type: string }
        newDistributorId: { type: string }
        expectedDate: { $ref: '#/components/schemas/ReleaseDate' }
        state: { $ref: '#/components/schemas/MoveState' }
        verdict: { $ref: '#/components/schemas/MoveVerdict' }
        readyAt:
          type: string
          format: date-time
          description: When an `overlapping` verdict becomes `ready`.
        isOverdue: { type: boolean }
        kit: { $ref: '#/components/schemas/MoveKit' }
        perPlatform:
          type: object
          description: The state of each entry of `platforms`, by platform code.
          additionalProperties:
            { $ref: '#/components/schemas/MovePlatformState' }
        platforms:
          type: array
          items: { $ref: '#/components/schemas/MovePlatform' }
        createdAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
    MoveList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Move' }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
