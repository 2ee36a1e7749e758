openapi: 3.0.3
info:
  title: Walking Football Squad API
  version: 1.0.0
  description: >-
    Timestamps carry the association's UTC offset at that instant. A request body holds at most
    256 KB. Any operation can refuse with `invalid_request`, `body_too_large`, `not_found` or
    `internal_error`, and one that needs a session with `unauthenticated`.


    `GET /ws` opens the WebSocket, with the subprotocols `wfsquad.v1` and `bearer.<token>`. A frame
    is `{type, payload}` of at most 16 KB. `ClientFrames` and `ServerFrames` give the payload of
    each type. The server closes a socket that sends no frame or pong for 75 seconds.
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is up
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Make one PostgreSQL round trip
      description: >-
        Refusals: `database_unavailable`.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /clubs:
    get:
      operationId: listClubs
      summary: List clubs by name
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Club' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /grades:
    get:
      operationId: listGrades
      summary: List grades, newest season first
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Grade' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fixtures:
    get:
      operationId: listFixtures
      summary: List a grade's fixtures by round and kick-off
      security: []
      parameters:
        - $ref: '#/components/parameters/GradeId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Fixture' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /fixtures/{id}:
    get:
      operationId: getFixture
      summary: Get one fixture
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Fixture' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /ladder:
    get:
      operationId: getLadder
      summary: Get a grade's ladder
      security: []
      parameters:
        - $ref: '#/components/parameters/GradeId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/LadderRow' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an unverified account and a session
      description: >-
        Refusals: `email_taken`, `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/login:
    post:
      operationId: logIn
      summary: Create a session from an email and password
      description: >-
        Refusals: `invalid_credentials`, `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LogInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/code/request:
    post:
      operationId: requestEmailCode
      summary: Email a six-digit code that lasts 10 minutes
      description: >-
        Refusals: `rate_limited`, `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/code/verify:
    post:
      operationId: verifyEmailCode
      summary: Confirm an email and create a session
      description: >-
        A new email gets an account with an empty name. An unverified account keeps its password,
        sessions and pending membership only if the request carries that account's token.
        Refusals: `invalid_code`.
      security: [{}, { sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke this session
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me:
    get:
      operationId: getProfile
      summary: Get the user's profile, membership and squads
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateProfile
      summary: Change the name or phone number
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/password:
    put:
      operationId: setPassword
      summary: Set the password and revoke every other session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordUpdate' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/memberships:
    post:
      operationId: requestMembership
      summary: Apply to a club, replacing a pending or rejected application
      description: >-
        Refusals: `already_member`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MembershipRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: withdrawMembership
      summary: Withdraw a pending application
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/games:
    get:
      operationId: listMyGames
      summary: List upcoming games, one per person and fixture, soonest first
      description: >-
        A game stays listed until it is final, or for 2 hours after kick-off.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Game' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /availability:
    put:
      operationId: setAvailability
      summary: Answer for oneself or for a child
      description: >-
        The latest `answeredAt` wins, and the response is the stored answer. Refusals:
        `availability_locked`, `fixture_moved`, `membership_not_approved`, `forbidden`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvailabilityRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /squads/{id}:
    get:
      operationId: getSquad
      summary: Get a squad's members and their answers for one game
      description: >-
        For members, and parents of members. `fixtureId` defaults to the next game. Refusals:
        `membership_not_approved`, `forbidden`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: fixtureId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Squad' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /clubs/{id}/squads:
    get:
      operationId: listClubSquads
      summary: List a club's squads, newest season first
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ClubSquad' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /children:
    post:
      operationId: createChild
      summary: Add a child to squads of the parent's club
      description: >-
        Refusals: `membership_not_approved`, `child_limit_reached`, `forbidden`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /children/{id}:
    put:
      operationId: updateChild
      summary: Replace a child's details and squads
      description: >-
        Refusals: `membership_not_approved`, `forbidden`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChildRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Child' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteChild
      summary: Delete a child and their availability
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /selection:
    put:
      operationId: setSelection
      summary: Pick or unpick a member for a game, as convenor
      description: >-
        Refusals: `availability_locked`, `fixture_moved`, `membership_not_approved`, `forbidden`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SelectionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Availability' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/deletion:
    post:
      operationId: requestDeletion
      summary: Mark the account for deletion
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: cancelDeletion
      summary: Withdraw the deletion request
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /referee/matches:
    get:
      operationId: listRefereeMatches
      summary: List the user's live, recent and future assignments, soonest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Fixture' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /referee/matches/{id}:
    get:
      operationId: downloadMatch
      summary: Get everything needed to referee a match offline
      description: >-
        Refusals: `fixture_reassigned`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchDownload' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /referee/events:
    post:
      operationId: uploadMatchEvents
      summary: Append to one fixture's event log, atomically
      description: >-
        An event whose ID is already stored is skipped. The response has the derived score and
        status. Refusals: `fixture_reassigned`, `fixture_closed`, `event_log_conflict`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MatchEventBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Fixture' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /squads/{id}/messages:
    get:
      operationId: listMessages
      summary: Get the 25 messages before a position, or the latest 25
      description: >-
        Refusals: `membership_not_approved`, `forbidden`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: before, in: query, required: false, schema: { type: integer, format: int64 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /squads/{id}/message-changes:
    get:
      operationId: listMessageChanges
      summary: Get up to 200 messages that were posted or changed after a sequence
      description: >-
        Refusals: `membership_not_approved`, `forbidden`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: after, in: query, required: true, schema: { type: integer, format: int64 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /squads/{id}/thread-members:
    get:
      operationId: listThreadMembers
      summary: List the adults in a squad's thread
      description: >-
        Refusals: `membership_not_approved`, `forbidden`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ThreadMember' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /squads/{id}/read-marker:
    put:
      operationId: advanceReadMarker
      summary: Mark messages up to a position as read
      description: >-
        Refusals: `membership_not_approved`, `forbidden`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadMarker' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /messages/{id}:
    delete:
      operationId: removeMessage
      summary: Erase a message's text, as convenor
      description: >-
        Refusals: `membership_not_approved`, `forbidden`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Attach a push token to this session, detaching it from any other
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRegistration' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/notification-settings:
    put:
      operationId: setNotificationSettings
      summary: Replace the notification settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSettings' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /me/snapshot:
    get:
      operationId: getSnapshot
      summary: Get the widget's games and refereed matches
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Snapshot' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /squads/{id}/reminders:
    post:
      operationId: remindSquad
      summary: Remind the members who have not answered, as convenor
      description: >-
        Refusals: `reminder_too_soon`, `availability_locked`, `membership_not_approved`,
        `forbidden`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /squads/{id}/calendar.ics:
    get:
      operationId: getSquadCalendar
      summary: Get a squad's fixtures as an iCalendar feed
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            text/calendar; charset=utf-8:
              schema: { type: string }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    GradeId: { name: gradeId, in: query, required: true, schema: { type: string, format: uuid } }
  responses:
    ErrorResponse:
      description: A refusal or failure
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: Stable and snake_case.
        message: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Club:
      type: object
      required: [id, name, crestIndex]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        crestIndex:
          type: integer
          description: Selects the colour and pattern of the crest.
    Grade:
      type: object
      required: [id, name, season, halfLengthMinutes, playersPerSide]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        season: { type: integer }
        halfLengthMinutes: { type: integer }
        playersPerSide: { type: integer }
        temporaryDismissalMinutes:
          type: integer
          description: Absent when the grade has no blue card.
    SquadSummary:
      type: object
      required: [id, name, crestIndex]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        crestIndex: { type: integer }
    FixtureStatus:
      type: string
      enum: [scheduled, live, final, postponed, cancelled]
    Fixture:
      type: object
      required:
        [
          id,
          gradeId,
          gradeName,
          round,
          startsAt,
          venue,
          status,
          homeSquad,
          awaySquad,
          homeScore,
          awayScore,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        gradeId: { type: string, format: uuid }
        gradeName: { type: string }
        round: { type: integer }
        finalsName:
          type: string
          description: Set for a finals round, which does not count in the ladder.
        startsAt: { type: string, format: date-time }
        venue:
          type: string
          description: Empty until a venue is set.
        address: { type: string }
        refereeName: { type: string }
        status: { $ref: '#/components/schemas/FixtureStatus' }
        homeSquad: { $ref: '#/components/schemas/SquadSummary' }
        awaySquad: { $ref: '#/components/schemas/SquadSummary' }
        homeScore: { type: integer, nullable: true }
        awayScore: { type: integer, nullable: true }
        updatedAt: { type: string, format: date-time }
        clock:
          allOf: [{ $ref: '#/components/schemas/LiveClock' }]
          description: Present while the fixture is live.
        timeline:
          type: array
          items: { $ref: '#/components/schemas/TimelineEvent' }
          description: The standing goals and cards. Only `getFixture` sends it.
    LadderRow:
      type: object
      required: [position, squadId, squadName, played, won, drawn, lost, gf, ga, gd, points]
      properties:
        position: { type: integer }
        squadId: { type: string, format: uuid }
        squadName: { type: string }
        played: { type: integer }
        won: { type: integer }
        drawn: { type: integer }
        lost: { type: integer }
        gf: { type: integer }
        ga: { type: integer }
        gd: { type: integer }
        points: { type: integer }
    SignUpRequest:
      type: object
      required: [email, password, name]
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required' }
        password:
          type: string
          description: At least 8 characters and at most 72 bytes.
          x-oapi-codegen-extra-tags: { binding: 'required' }
        name:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required' }
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required' }
        password:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required' }
    EmailCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required' }
    EmailCodeVerification:
      type: object
      required: [email, code]
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required' }
        code:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required,len=6,number' }
    Session:
      type: object
      required: [token, user, credentialsReset]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        credentialsReset:
          type: boolean
          description: Verification removed the account's password and pending membership.
    Role:
      type: string
      enum: [player, parent, convenor, referee]
    User:
      type: object
      required:
        [id, email, name, emailVerified, hasPassword, roles, squads, children, notificationSettings]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        name: { type: string }
        phone: { type: string }
        emailVerified: { type: boolean }
        hasPassword: { type: boolean }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        membership: { $ref: '#/components/schemas/Membership' }
        squads:
          type: array
          items: { $ref: '#/components/schemas/UserSquad' }
          description: The user's squads and their children's, newest season first.
        children: { type: array, items: { $ref: '#/components/schemas/Child' } }
        deletionRequestedAt: { type: string, format: date-time }
        notificationSettings: { $ref: '#/components/schemas/NotificationSettings' }
    UserSquad:
      type: object
      required: [id, name, crestIndex, gradeId, gradeName, season, isMember, isConvenor]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        crestIndex: { type: integer }
        gradeId: { type: string, format: uuid }
        gradeName: { type: string }
        season: { type: integer }
        isMember:
          type: boolean
          description: False when only the user's child is in the squad.
        isConvenor: { type: boolean }
    ProfileUpdate:
      type: object
      description: An absent field keeps its value. An empty phone removes the number.
      properties:
        name: { type: string }
        phone: { type: string }
    PasswordUpdate:
      type: object
      required: [password]
      properties:
        password:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required' }
    MembershipStatus:
      type: string
      enum: [pending, approved, rejected]
    Membership:
      type: object
      required: [id, clubId, clubName, status]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        clubName: { type: string }
        memberNumber: { type: string }
        status: { $ref: '#/components/schemas/MembershipStatus' }
    MembershipRequest:
      type: object
      required: [clubId]
      properties:
        clubId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
        memberNumber: { type: string }
    PersonKind:
      type: string
      enum: [user, child]
    Person:
      type: object
      required: [kind, id, name]
      properties:
        kind: { $ref: '#/components/schemas/PersonKind' }
        id: { type: string, format: uuid }
        name: { type: string }
    Answer:
      type: string
      enum: ['yes', 'no', maybe]
    Game:
      type: object
      required: [fixture, squadId, person, selected]
      properties:
        fixture: { $ref: '#/components/schemas/Fixture' }
        squadId:
          type: string
          format: uuid
          description: The person's side.
        person: { $ref: '#/components/schemas/Person' }
        answer: { $ref: '#/components/schemas/Answer' }
        selected: { type: boolean }
    AvailabilityRequest:
      type: object
      required: [fixtureId, personKind, personId, answer]
      properties:
        fixtureId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
        personKind:
          allOf: [{ $ref: '#/components/schemas/PersonKind' }]
          x-oapi-codegen-extra-tags: { binding: 'oneof=user child' }
        personId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
        answer:
          allOf: [{ $ref: '#/components/schemas/Answer' }]
          x-oapi-codegen-extra-tags: { binding: 'oneof=yes no maybe' }
        answeredAt:
          type: string
          format: date-time
          description: Device time of the tap. Defaults to now.
        sentAt:
          type: string
          format: date-time
          description: Device time of this request, used to correct a wrong device clock.
        fixtureStartsAt:
          type: string
          format: date-time
          description: The kick-off that the user saw.
    Availability:
      type: object
      required: [fixtureId, personKind, personId, selected, updatedAt]
      properties:
        fixtureId: { type: string, format: uuid }
        personKind: { $ref: '#/components/schemas/PersonKind' }
        personId: { type: string, format: uuid }
        answer: { $ref: '#/components/schemas/Answer' }
        answeredAt: { type: string, format: date-time }
        setByUserId: { type: string, format: uuid }
        selected: { type: boolean }
        updatedAt: { type: string, format: date-time }
    Squad:
      type: object
      required: [id, name, playersPerSide, upcomingFixtures, members]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        playersPerSide: { type: integer }
        fixture:
          allOf: [{ $ref: '#/components/schemas/SquadFixture' }]
          description: The game that the answers are for. Absent when none is scheduled.
        upcomingFixtures: { type: array, items: { $ref: '#/components/schemas/SquadFixture' } }
        members: { type: array, items: { $ref: '#/components/schemas/SquadMember' } }
        lastReminderAt:
          type: string
          format: date-time
          description: When a convenor last sent a reminder for `fixture`.
    SquadFixture:
      type: object
      required: [id, startsAt, status, opponentName]
      properties:
        id: { type: string, format: uuid }
        startsAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/FixtureStatus' }
        opponentName: { type: string }
    SquadMember:
      type: object
      required: [person, isConvenor, selected]
      properties:
        person: { $ref: '#/components/schemas/Person' }
        isConvenor: { type: boolean }
        phone:
          type: string
          description: Sent to convenors only. For a child, the parent's number.
        answer: { $ref: '#/components/schemas/Answer' }
        selected: { type: boolean }
    ClubSquad:
      type: object
      required: [id, name, crestIndex, gradeName, season]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        crestIndex: { type: integer }
        gradeName: { type: string }
        season: { type: integer }
    Child:
      type: object
      required: [id, name, birthYear, squadIds]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        birthYear: { type: integer }
        squadIds: { type: array, items: { type: string, format: uuid } }
    ChildRequest:
      type: object
      required: [name, birthYear, squadIds]
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required' }
        birthYear:
          type: integer
          x-oapi-codegen-extra-tags: { binding: 'required' }
        squadIds:
          type: array
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { binding: 'required,max=20,unique' }
    SelectionRequest:
      type: object
      required: [fixtureId, squadId, personKind, personId, selected]
      properties:
        fixtureId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
        squadId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
        personKind:
          allOf: [{ $ref: '#/components/schemas/PersonKind' }]
          x-oapi-codegen-extra-tags: { binding: 'oneof=user child' }
        personId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
        selected: { type: boolean }
        fixtureStartsAt:
          type: string
          format: date-time
          description: The kick-off that the convenor saw.
    MatchEventType:
      type: string
      enum: [start, pause, resume, halftime, end, goal, card, undo]
    Team:
      type: string
      enum: [home, away]
    CardColour:
      type: string
      enum: [yellow, red, blue]
    PersonRef:
      type: object
      required: [kind, id]
      properties:
        kind:
          allOf: [{ $ref: '#/components/schemas/PersonKind' }]
          x-oapi-codegen-extra-tags: { binding: 'oneof=user child' }
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
    MatchEvent:
      type: object
      required: [id, sequence, type, clockSeconds, deviceTime]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
        sequence:
          type: integer
          description: Starts at 1 and has no gap.
          x-oapi-codegen-extra-tags: { binding: 'min=1,max=5000' }
        type:
          allOf: [{ $ref: '#/components/schemas/MatchEventType' }]
          x-oapi-codegen-extra-tags:
            { binding: 'oneof=start pause resume halftime end goal card undo' }
        clockSeconds:
          type: integer
          x-oapi-codegen-extra-tags: { binding: 'min=0,max=86400' }
        deviceTime:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { binding: 'required' }
        team:
          allOf: [{ $ref: '#/components/schemas/Team' }]
          x-oapi-codegen-extra-tags: { binding: 'omitnil,oneof=home away' }
        cardColour:
          allOf: [{ $ref: '#/components/schemas/CardColour' }]
          x-oapi-codegen-extra-tags: { binding: 'omitnil,oneof=yellow red blue' }
        playerLabel:
          type: string
          description: 'An upload accepts only `#<number>`. A download has the public label.'
        player: { $ref: '#/components/schemas/PersonRef' }
        targetEventId:
          type: string
          format: uuid
          description: The event that an `undo` reverses.
    MatchEventBatch:
      type: object
      required: [fixtureId, events]
      properties:
        fixtureId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
        events:
          type: array
          items: { $ref: '#/components/schemas/MatchEvent' }
          x-oapi-codegen-extra-tags: { binding: 'min=1,max=200,dive' }
        fixtureStartsAt:
          type: string
          format: date-time
          description: The kick-off that the referee saw.
    RosterPlayer:
      type: object
      required: [person, selected]
      properties:
        person: { $ref: '#/components/schemas/Person' }
        selected: { type: boolean }
    MatchDownload:
      type: object
      required: [fixture, halfLengthMinutes, homeRoster, awayRoster, events, isClosed]
      properties:
        fixture: { $ref: '#/components/schemas/Fixture' }
        halfLengthMinutes: { type: integer }
        temporaryDismissalMinutes: { type: integer }
        homeRoster:
          type: array
          items: { $ref: '#/components/schemas/RosterPlayer' }
          description: Picked players first.
        awayRoster: { type: array, items: { $ref: '#/components/schemas/RosterPlayer' } }
        events: { type: array, items: { $ref: '#/components/schemas/MatchEvent' } }
        isClosed:
          type: boolean
          description: An upload would be refused with `fixture_closed`.
    LiveClock:
      type: object
      required: [seconds, isHalfTime]
      properties:
        seconds:
          type: integer
          description: The match clock at the latest clock event.
        runningSince:
          type: string
          format: date-time
          description: The time of that event. Absent while the clock is stopped.
        isHalfTime: { type: boolean }
    TimelineEvent:
      type: object
      description: A card when it has `cardColour`, and otherwise a goal.
      required: [id, team, clockSeconds]
      properties:
        id: { type: string, format: uuid }
        team: { $ref: '#/components/schemas/Team' }
        clockSeconds: { type: integer }
        cardColour: { $ref: '#/components/schemas/CardColour' }
        playerLabel: { type: string }
    Message:
      type: object
      required: [id, squadId, clientId, position, sequence, authorName, text, deleted, createdAt]
      properties:
        id: { type: string, format: uuid }
        squadId: { type: string, format: uuid }
        clientId: { type: string }
        position:
          type: integer
          format: int64
          description: The thread's sequence when the message was posted, which orders it.
        sequence:
          type: integer
          format: int64
          description: The thread's sequence when the message last changed.
        authorUserId: { type: string, format: uuid }
        authorName: { type: string }
        text: { type: string }
        deleted: { type: boolean }
        createdAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [messages, hasMore, sequence, readPosition]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/Message' } }
        hasMore: { type: boolean }
        sequence:
          type: integer
          format: int64
          description: The `after` value of the next request for changes.
        readPosition: { type: integer, format: int64 }
    ThreadMember:
      type: object
      required: [id, name, isConvenor]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        isConvenor: { type: boolean }
    ReadMarker:
      type: object
      required: [position]
      properties:
        position:
          type: integer
          format: int64
          x-oapi-codegen-extra-tags: { binding: 'min=0' }
    PushRegistration:
      type: object
      required: [token]
      properties:
        token:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required,max=512,printascii' }
    NotificationSettings:
      type: object
      required: [remindersEnabled, mutedSquadIds]
      properties:
        remindersEnabled: { type: boolean }
        mutedSquadIds:
          type: array
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { binding: 'required,max=200' }
    Empty:
      type: object
    SquadRef:
      type: object
      required: [squadId]
      properties:
        squadId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
    MessageDraft:
      type: object
      required: [clientId, text]
      properties:
        squadId:
          type: string
          format: uuid
          description: Defaults to the squad that was joined last.
        clientId:
          type: string
          x-oapi-codegen-extra-tags: { binding: 'required,max=100,printascii' }
        text:
          type: string
          description: 1 to 1,000 code points after trimming.
    MessageAck:
      type: object
      required: [clientId, message]
      properties:
        clientId: { type: string }
        message: { $ref: '#/components/schemas/Message' }
    FrameError:
      type: object
      description: Has the `clientId` of a refused post, or the `squadId` of a refused join.
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        clientId: { type: string }
        squadId: { type: string, format: uuid }
    Push:
      type: object
      required: [id, title, body, link]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        link:
          type: string
          description: The deep link that a tap opens.
    ClientFrames:
      type: object
      properties:
        join: { $ref: '#/components/schemas/SquadRef' }
        'message:send': { $ref: '#/components/schemas/MessageDraft' }
        ping: { $ref: '#/components/schemas/Empty' }
    ServerFrames:
      type: object
      description: After `joined` or `resync`, a client fetches the changes that it missed.
      properties:
        joined: { $ref: '#/components/schemas/SquadRef' }
        resync: { $ref: '#/components/schemas/SquadRef' }
        'message:ack': { $ref: '#/components/schemas/MessageAck' }
        'message:new': { $ref: '#/components/schemas/Message' }
        'message:deleted': { $ref: '#/components/schemas/Message' }
        push: { $ref: '#/components/schemas/Push' }
        error: { $ref: '#/components/schemas/FrameError' }
        pong: { $ref: '#/components/schemas/Empty' }
    SnapshotEntry:
      type: object
      required: [fixtureId, startsAt, venue, opponent]
      properties:
        fixtureId: { type: string, format: uuid }
        startsAt: { type: string, format: date-time }
        venue: { type: string }
        opponent:
          type: string
          description: For a refereed match, both squads.
    Snapshot:
      type: object
      required: [upcomingGames, upcomingRefMatches, savedAt]
      properties:
        nextGame: { $ref: '#/components/schemas/SnapshotEntry' }
        nextRefMatch: { $ref: '#/components/schemas/SnapshotEntry' }
        upcomingGames: { type: array, items: { $ref: '#/components/schemas/SnapshotEntry' } }
        upcomingRefMatches: { type: array, items: { $ref: '#/components/schemas/SnapshotEntry' } }
        savedAt: { type: string, format: date-time }
    ReminderRequest:
      type: object
      required: [fixtureId]
      properties:
        fixtureId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { binding: 'required' }
