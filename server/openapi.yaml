components:
  schemas:
    AccountDeletionRequest:
      additionalProperties: false
      properties:
        password:
          description: Required unless the user is a guest.
          type: string
      type: object
    ApiError:
      additionalProperties: false
      properties:
        code:
          description: Stable identifier, which the apps translate.
          type: string
        field:
          description: Path of the invalid field, such as sections[0].text.
          type: string
        message:
          description: Technical description, not for display.
          type: string
      required:
        - code
        - message
      type: object
    Arrangement:
      additionalProperties: false
      properties:
        id:
          maxLength: 80
          minLength: 1
          type: string
        isDefault:
          type: boolean
        name:
          maxLength: 200
          type: string
        sectionIds:
          items:
            type: string
          maxItems: 1000
          type: array
      required:
        - id
        - name
        - sectionIds
        - isDefault
      type: object
    AuthSession:
      additionalProperties: false
      properties:
        sessionId:
          type: string
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
        volunteerRoomId:
          type:
            - string
            - "null"
      required:
        - token
        - sessionId
        - user
        - volunteerRoomId
      type: object
    CaptionAudio:
      additionalProperties: false
      properties:
        pcm:
          contentEncoding: base64
          description: At most 0.5 s of mono s16le audio at 16 kHz.
          type: string
      required:
        - pcm
      type: object
    CaptionEngine:
      additionalProperties: false
      properties:
        isConfigured:
          type: boolean
      required:
        - isConfigured
      type: object
    CaptionLine:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        final:
          type: boolean
        roomId:
          type: string
        text:
          type: string
      required:
        - roomId
        - text
        - final
        - at
      type: object
    CaptionStart:
      additionalProperties: false
      properties:
        isResuming:
          description: "If true, another microphone is not replaced: the result is superseded."
          type: boolean
        microphoneId:
          description: Stays the same across reconnections.
          pattern: ^[A-Za-z0-9-]{1,80}$
          type: string
      required:
        - microphoneId
        - isResuming
      type: object
    CaptionStatus:
      additionalProperties: false
      properties:
        state:
          enum:
            - connecting
            - listening
            - reconnecting
            - stopped
          type: string
      required:
        - state
      type: object
    ChangePage:
      additionalProperties: false
      properties:
        cursor:
          format: int64
          type: integer
        deletions:
          items:
            $ref: "#/components/schemas/Deletion"
          type: array
        hasMore:
          type: boolean
        mediaSlides:
          items:
            $ref: "#/components/schemas/MediaSlide"
          type: array
        playlists:
          items:
            $ref: "#/components/schemas/Playlist"
          type: array
        remainingCount:
          description: Number of changes after this page.
          format: int64
          type: integer
        rooms:
          items:
            $ref: "#/components/schemas/Room"
          type: array
        setlistItems:
          items:
            $ref: "#/components/schemas/SetlistItem"
          type: array
        songs:
          items:
            $ref: "#/components/schemas/Song"
          type: array
        styles:
          items:
            $ref: "#/components/schemas/Style"
          type: array
        syncEpoch:
          description: Changes when a backup is restored, which invalidates every cursor.
          type: string
        textSlides:
          items:
            $ref: "#/components/schemas/TextSlide"
          type: array
        timers:
          items:
            $ref: "#/components/schemas/Timer"
          type: array
        user:
          $ref: "#/components/schemas/User"
      required:
        - syncEpoch
        - cursor
        - hasMore
        - remainingCount
        - user
        - rooms
        - songs
        - setlistItems
        - playlists
        - textSlides
        - timers
        - mediaSlides
        - styles
        - deletions
      type: object
    CommandAck:
      additionalProperties: false
      properties:
        error:
          $ref: "#/components/schemas/ApiError"
          description: After the code unavailable, retry with the same command id.
        rev:
          format: int64
          type: integer
      required:
        - rev
      type: object
    CopyrightNotice:
      additionalProperties: false
      properties:
        author:
          type: string
        copyright:
          type: string
        licenceNumber:
          description: The church's licence number; on the stream, its streaming licence number.
          type: string
        title:
          type: string
      required:
        - title
        - author
        - copyright
        - licenceNumber
      type: object
    Credentials:
      additionalProperties: false
      properties:
        email:
          description: Case and surrounding spaces are ignored.
          maxLength: 254
          type: string
        password:
          type: string
      required:
        - email
        - password
      type: object
    Deletion:
      additionalProperties: false
      properties:
        collection:
          enum:
            - rooms
            - songs
            - setlistItems
            - playlists
            - textSlides
            - timers
            - mediaSlides
            - styles
          type: string
        id:
          type: string
      required:
        - collection
        - id
      type: object
    Display:
      additionalProperties: false
      properties:
        id:
          type: string
        kind:
          enum:
            - tv
            - browser
          type: string
        lastSeen:
          format: date-time
          type:
            - string
            - "null"
        name:
          type: string
        online:
          type: boolean
        role:
          enum:
            - main
            - stage
            - stream
          type: string
        roomId:
          type: string
        soundBlocked:
          description: The browser refused to play a video's sound.
          type: boolean
      required:
        - id
        - roomId
        - kind
        - role
        - name
        - lastSeen
        - online
        - soundBlocked
      type: object
    DisplayClaim:
      additionalProperties: false
      properties:
        code:
          maxLength: 64
          type: string
        name:
          description: Defaults to the display's kind and number.
          maxLength: 60
          type: string
      required:
        - code
      type: object
    DisplayCodeRequest:
      additionalProperties: false
      properties:
        code:
          maxLength: 64
          type: string
      required:
        - code
      type: object
    DisplayCredential:
      additionalProperties: false
      properties:
        displayToken:
          type: string
      required:
        - displayToken
      type: object
    DisplayLink:
      additionalProperties: false
      properties:
        code:
          description: Can be typed once on /display instead of the URL.
          type: string
        display:
          $ref: "#/components/schemas/Display"
        expiresAt:
          description: Expiry time of the code.
          format: date-time
          type: string
        url:
          description: Valid until the display is unpaired or gets a new link.
          type: string
      required:
        - display
        - url
        - code
        - expiresAt
      type: object
    DisplayLinkRequest:
      additionalProperties: false
      properties:
        name:
          maxLength: 60
          minLength: 1
          type: string
        role:
          enum:
            - main
            - stage
            - stream
          type: string
      required:
        - role
        - name
      type: object
    DisplayList:
      additionalProperties: false
      properties:
        displays:
          items:
            $ref: "#/components/schemas/Display"
          type: array
      required:
        - displays
      type: object
    DisplayPatch:
      additionalProperties: false
      properties:
        name:
          maxLength: 60
          minLength: 1
          type: string
        role:
          enum:
            - main
            - stage
            - stream
          type: string
      type: object
    DisplayPresence:
      additionalProperties: false
      properties:
        displays:
          description: Oldest first.
          items:
            $ref: "#/components/schemas/Display"
          type: array
        followerCount:
          format: int64
          type: integer
        followerLanguages:
          additionalProperties:
            format: int64
            type: integer
          description: Number of followers per chosen language.
          type: object
      required:
        - displays
        - followerCount
        - followerLanguages
      type: object
    DisplayStatus:
      additionalProperties: false
      properties:
        soundBlocked:
          type: boolean
      required:
        - soundBlocked
      type: object
    ExtractedText:
      additionalProperties: false
      properties:
        text:
          description: Lines in reading order, with a blank line between paragraphs.
          type: string
      required:
        - text
      type: object
    FinalUses:
      additionalProperties: false
      properties:
        uses:
          items:
            $ref: "#/components/schemas/SongUse"
          maxItems: 1000
          type: array
      required:
        - uses
      type: object
    FollowerLanguage:
      additionalProperties: false
      properties:
        language:
          pattern: ^[A-Za-z0-9_-]{0,35}$
          type:
            - string
            - "null"
      required:
        - language
      type: object
    GuestMerge:
      additionalProperties: false
      properties:
        guestToken:
          type: string
      required:
        - guestToken
      type: object
    Invitation:
      additionalProperties: false
      properties:
        code:
          type: string
        expiresAt:
          format: date-time
          type: string
        url:
          type: string
      required:
        - code
        - url
        - expiresAt
      type: object
    InvitationAcceptance:
      additionalProperties: false
      properties:
        code:
          maxLength: 40
          type: string
        name:
          maxLength: 60
          type: string
      required:
        - code
        - name
      type: object
    LanguageList:
      additionalProperties: false
      properties:
        languages:
          items:
            type: string
          type: array
      required:
        - languages
      type: object
    LanguagePair:
      additionalProperties: false
      properties:
        source:
          maxLength: 35
          minLength: 1
          type: string
        target:
          maxLength: 35
          minLength: 1
          type: string
      required:
        - source
        - target
      type: object
    LicenceNumbers:
      additionalProperties: false
      properties:
        ccliLicenceNumber:
          maxLength: 30
          type: string
        streamingLicenceNumber:
          maxLength: 30
          type: string
      required:
        - ccliLicenceNumber
        - streamingLicenceNumber
      type: object
    LiveCommand:
      additionalProperties: false
      properties:
        autoAdvance:
          type: boolean
        blank:
          enum:
            - none
            - clear
            - black
          type: string
        captionsOn:
          type: boolean
        followCodeVisible:
          type: boolean
        id:
          description: A repeated id is acknowledged and not applied again.
          pattern: ^[A-Za-z0-9_-]{1,80}$
          type: string
        move:
          $ref: "#/components/schemas/LiveMove"
        offlineSinceRev:
          description: Marks an offline replay, which is refused as superseded if another session moved or blanked after this rev.
          format: int64
          minimum: 0
          type: integer
        pad:
          $ref: "#/components/schemas/PadChange"
        soundDisplayId:
          description: Empty selects the oldest online main display.
          maxLength: 80
          type: string
        stageMessage:
          description: Empty clears the message.
          maxLength: 140
          type: string
        timer:
          $ref: "#/components/schemas/TimerChange"
        translationOn:
          type: boolean
      required:
        - id
      type: object
    LiveMedia:
      additionalProperties: false
      properties:
        fit:
          enum:
            - contain
            - cover
          type: string
        kind:
          enum:
            - image
            - video
          type: string
        url:
          description: Signed, root-relative and stable between updates.
          type: string
      required:
        - kind
        - url
        - fit
      type: object
    LiveMove:
      additionalProperties: false
      properties:
        itemId:
          maxLength: 80
          minLength: 1
          type: string
        occurrenceIndex:
          format: int64
          minimum: 0
          type: integer
        sectionId:
          maxLength: 80
          type: string
        sectionSlideIndex:
          format: int64
          minimum: 0
          type: integer
        slideIndex:
          format: int64
          minimum: 0
          type: integer
      required:
        - itemId
        - slideIndex
      type: object
    LiveSlide:
      additionalProperties: false
      properties:
        itemId:
          type: string
        key:
          type: string
        kind:
          enum:
            - song
            - text
            - image
            - video
            - timer
          type: string
        label:
          type: string
        language:
          type: string
        media:
          $ref: "#/components/schemas/LiveMedia"
          description: Absent until the file is uploaded.
        notes:
          description: Stage and operators only.
          type: string
        sectionType:
          enum:
            - verse
            - chorus
            - bridge
            - preChorus
            - tag
            - intro
            - outro
            - other
          type: string
        slideCount:
          format: int64
          type: integer
        slideIndex:
          format: int64
          type: integer
        text:
          type: string
        timer:
          $ref: "#/components/schemas/Timer"
        title:
          type: string
      required:
        - itemId
        - kind
        - title
        - text
        - label
        - slideIndex
        - slideCount
      type: object
    LiveUpdate:
      additionalProperties: false
      properties:
        autoAdvance:
          type: boolean
        autoAdvanceAt:
          format: date-time
          type: string
        backgroundMedia:
          $ref: "#/components/schemas/LiveMedia"
        blankMode:
          enum:
            - clear
            - black
          type: string
        blanked:
          type: boolean
        captionsOn:
          type: boolean
        copyright:
          $ref: "#/components/schemas/CopyrightNotice"
          description: On the first slide shown of a song and on its last.
        followCode:
          description: Only while followCodeVisible.
          type: string
        followCodeVisible:
          type: boolean
        followUrl:
          description: Only while followCodeVisible.
          type: string
        itemId:
          type:
            - string
            - "null"
        itemSlideTexts:
          description: Every slide of the live item, to size it as a whole.
          items:
            type: string
          type: array
        nextSlide:
          $ref: "#/components/schemas/LiveSlide"
        pad:
          $ref: "#/components/schemas/PadState"
        playsSound:
          description: Whether this display plays the sound of videos.
          type: boolean
        preloadMediaUrl:
          type: string
        rev:
          description: Clients ignore a lower rev, except in the first update of a connection.
          format: int64
          type: integer
        role:
          enum:
            - operator
            - main
            - stage
            - stream
            - follower
          type: string
        roomName:
          type: string
        serverTime:
          format: date-time
          type: string
        slide:
          oneOf:
            - $ref: "#/components/schemas/LiveSlide"
            - type: "null"
        slideIndex:
          format: int64
          type: integer
        slideStartedAt:
          format: date-time
          type: string
        soundDisplayId:
          description: Operators only.
          type: string
        stageMessage:
          description: Always null for main, stream and followers.
          type:
            - string
            - "null"
        style:
          $ref: "#/components/schemas/Style"
          description: Absent while the role has the default style. Operators get the main style.
        timeZone:
          type: string
        timerRunning:
          oneOf:
            - $ref: "#/components/schemas/TimerRun"
            - type: "null"
        translation:
          $ref: "#/components/schemas/SlideTranslation"
        translationOn:
          type: boolean
      required:
        - rev
        - role
        - roomName
        - serverTime
        - slide
        - stageMessage
        - itemId
        - slideIndex
        - blanked
        - blankMode
        - autoAdvance
        - pad
        - timerRunning
        - captionsOn
        - translationOn
      type: object
    MediaLink:
      additionalProperties: false
      properties:
        url:
          description: Signed and root-relative. It is valid until the file is deleted.
          type: string
      required:
        - url
      type: object
    MediaSlide:
      additionalProperties: false
      properties:
        autoAdvanceSec:
          format: int64
          maximum: 600
          minimum: 1
          type:
            - integer
            - "null"
        fit:
          enum:
            - contain
            - cover
          type: string
        id:
          maxLength: 80
          type: string
        kind:
          enum:
            - image
            - video
          type: string
        notes:
          maxLength: 5000
          type: string
        ownerId:
          description: Set by the server.
          type: string
        storagePath:
          description: Set by the server; empty until the file is uploaded.
          type: string
        title:
          maxLength: 200
          type: string
      required:
        - kind
        - title
        - storagePath
        - fit
        - notes
        - autoAdvanceSec
        - id
      type: object
    PadChange:
      additionalProperties: false
      properties:
        deviceId:
          maxLength: 80
          minLength: 1
          type: string
        fadeSec:
          format: int64
          maximum: 15
          minimum: 1
          type: integer
        playing:
          type: boolean
        volume:
          format: double
          maximum: 1
          minimum: 0
          type: number
      type: object
    PadState:
      additionalProperties: false
      properties:
        deviceId:
          description: The one device that sounds.
          type:
            - string
            - "null"
        fadeSec:
          format: int64
          type: integer
        key:
          description: Key of the last live song.
          type:
            - string
            - "null"
        playing:
          type: boolean
        volume:
          format: double
          type: number
      required:
        - key
        - playing
        - fadeSec
        - volume
        - deviceId
      type: object
    PageItem:
      additionalProperties: false
      properties:
        cursor:
          format: int64
          type: integer
        hasMore:
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/SetlistItem"
          type: array
      required:
        - items
        - cursor
        - hasMore
      type: object
    PageMediaSlide:
      additionalProperties: false
      properties:
        cursor:
          format: int64
          type: integer
        hasMore:
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/MediaSlide"
          type: array
      required:
        - items
        - cursor
        - hasMore
      type: object
    PagePlaylist:
      additionalProperties: false
      properties:
        cursor:
          format: int64
          type: integer
        hasMore:
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/Playlist"
          type: array
      required:
        - items
        - cursor
        - hasMore
      type: object
    PageRoom:
      additionalProperties: false
      properties:
        cursor:
          format: int64
          type: integer
        hasMore:
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/Room"
          type: array
      required:
        - items
        - cursor
        - hasMore
      type: object
    PageSong:
      additionalProperties: false
      properties:
        cursor:
          format: int64
          type: integer
        hasMore:
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/Song"
          type: array
      required:
        - items
        - cursor
        - hasMore
      type: object
    PageStyle:
      additionalProperties: false
      properties:
        cursor:
          format: int64
          type: integer
        hasMore:
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/Style"
          type: array
      required:
        - items
        - cursor
        - hasMore
      type: object
    PageTextSlide:
      additionalProperties: false
      properties:
        cursor:
          format: int64
          type: integer
        hasMore:
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/TextSlide"
          type: array
      required:
        - items
        - cursor
        - hasMore
      type: object
    PageTimer:
      additionalProperties: false
      properties:
        cursor:
          format: int64
          type: integer
        hasMore:
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/Timer"
          type: array
      required:
        - items
        - cursor
        - hasMore
      type: object
    PairingCode:
      additionalProperties: false
      properties:
        code:
          type: string
        displayToken:
          type: string
        expiresAt:
          format: date-time
          type: string
        expiresInSec:
          description: For displays whose clock is wrong.
          format: int64
          type: integer
        url:
          description: Content of the QR code.
          type: string
      required:
        - code
        - url
        - expiresAt
        - expiresInSec
        - displayToken
      type: object
    PairingCodeRequest:
      additionalProperties: false
      properties:
        kind:
          enum:
            - tv
            - browser
          type: string
      required:
        - kind
      type: object
    PasswordChange:
      additionalProperties: false
      properties:
        currentPassword:
          type: string
        newPassword:
          type: string
      required:
        - currentPassword
        - newPassword
      type: object
    PasswordResetConfirmation:
      additionalProperties: false
      properties:
        password:
          type: string
        token:
          type: string
      required:
        - token
        - password
      type: object
    PasswordResetRequest:
      additionalProperties: false
      properties:
        email:
          maxLength: 254
          type: string
      required:
        - email
      type: object
    Playlist:
      additionalProperties: false
      properties:
        id:
          maxLength: 80
          type: string
        items:
          items:
            $ref: "#/components/schemas/SetlistItem"
          type: array
        name:
          maxLength: 200
          minLength: 1
          type: string
        ownerId:
          description: Set by the server.
          type: string
      required:
        - name
        - items
        - id
      type: object
    Readiness:
      additionalProperties: false
      properties:
        isRedisAvailable:
          description: Slides work without Redis; background jobs do not.
          type: boolean
      required:
        - isRedisAvailable
      type: object
    Rehearsal:
      additionalProperties: false
      properties:
        until:
          description: Null switches rehearsal mode off. A time over three hours ahead is reduced to that.
          format: date-time
          type:
            - string
            - "null"
      required:
        - until
      type: object
    Room:
      additionalProperties: false
      properties:
        createdAt:
          description: Set by the server.
          format: date-time
          type: string
        followCode:
          description: Set by the server.
          type: string
        id:
          maxLength: 80
          type: string
        lastUsedAt:
          description: Set by the server.
          format: date-time
          type: string
        name:
          maxLength: 60
          minLength: 1
          type: string
        ownerId:
          description: Set by the server.
          type: string
        rehearsalUntil:
          description: Set by putRehearsal. Songs shown before this time are not logged as uses.
          format: date-time
          type: string
        timeZone:
          description: IANA name, such as Europe/London.
          maxLength: 64
          minLength: 1
          type: string
      required:
        - name
        - timeZone
        - id
      type: object
    Section:
      additionalProperties: false
      properties:
        autoAdvanceSec:
          format: int64
          maximum: 600
          minimum: 1
          type:
            - integer
            - "null"
        id:
          maxLength: 80
          minLength: 1
          type: string
        label:
          maxLength: 200
          type: string
        notes:
          maxLength: 5000
          type: string
        text:
          minLength: 1
          type: string
        type:
          enum:
            - verse
            - chorus
            - bridge
            - preChorus
            - tag
            - intro
            - outro
            - other
          type: string
      required:
        - id
        - type
        - label
        - text
        - notes
        - autoAdvanceSec
      type: object
    ServerInfo:
      additionalProperties: false
      properties:
        publicUrl:
          description: The origin that links and QR codes contain.
          type: string
        version:
          type: string
      required:
        - version
        - publicUrl
      type: object
    SessionEnd:
      additionalProperties: false
      properties:
        reason:
          enum:
            - unpaired
            - follow_code_changed
            - room_deleted
            - session_revoked
          type: string
      required:
        - reason
      type: object
    SetlistItem:
      additionalProperties: false
      properties:
        arrangementId:
          description: Null selects the song's default arrangement.
          maxLength: 80
          type:
            - string
            - "null"
        id:
          maxLength: 80
          type: string
        keyOverride:
          pattern: ^([A-G][#b]?m?)?$
          type:
            - string
            - "null"
        kind:
          enum:
            - song
            - text
            - media
            - timer
          type: string
        loop:
          description: Adjacent looping items form a run that auto-advance repeats.
          type: boolean
        ownerId:
          description: Set by the server.
          type: string
        position:
          description: Sparse sort key; ties are ordered by id.
          format: int64
          maximum: 9007199254740991
          minimum: -9007199254740991
          type: integer
        refId:
          maxLength: 80
          minLength: 1
          type: string
        roomId:
          description: Null in a playlist.
          maxLength: 80
          minLength: 1
          type:
            - string
            - "null"
      required:
        - roomId
        - position
        - kind
        - refId
        - arrangementId
        - keyOverride
        - loop
        - id
      type: object
    SlideTranslation:
      additionalProperties: false
      properties:
        language:
          type: string
        lines:
          items:
            $ref: "#/components/schemas/TranslatedLine"
          type: array
      required:
        - language
        - lines
      type: object
    SocketAuth:
      additionalProperties: false
      properties:
        displayToken:
          type: string
        followCode:
          type: string
        language:
          description: A follower's language.
          pattern: ^[A-Za-z0-9_-]{0,35}$
          type:
            - string
            - "null"
        roomId:
          type: string
        token:
          description: An operator's session token; requires roomId.
          type: string
      type: object
    Song:
      additionalProperties: false
      properties:
        ancestorTimes:
          description: "Set by the server: the updatedAt of the last 50 versions that this one descends from."
          items:
            format: date-time
            type: string
          type: array
        arrangements:
          items:
            $ref: "#/components/schemas/Arrangement"
          maxItems: 50
          type: array
        author:
          maxLength: 500
          type: string
        ccliNumber:
          maxLength: 20
          type:
            - string
            - "null"
        copyright:
          maxLength: 1000
          type: string
        id:
          maxLength: 80
          type: string
        key:
          description: Empty, or a key such as C, F#, Bb or Am.
          pattern: ^([A-G][#b]?m?)?$
          type: string
        language:
          description: BCP 47 tag, or empty if unknown.
          maxLength: 35
          type: string
        ownerId:
          description: Set by the server.
          type: string
        sections:
          items:
            $ref: "#/components/schemas/Section"
          minItems: 1
          type: array
        title:
          maxLength: 200
          minLength: 1
          type: string
        translations:
          items:
            $ref: "#/components/schemas/SongTranslation"
          maxItems: 50
          type: array
        updatedAt:
          description: Set by the server.
          format: date-time
          type: string
        version:
          description: In a PUT, the version that the edit is based on; 0 for a new song.
          format: int64
          maximum: 9007199254740991
          minimum: 0
          type: integer
      required:
        - title
        - author
        - key
        - ccliNumber
        - copyright
        - language
        - sections
        - arrangements
        - translations
        - version
        - updatedAt
        - id
      type: object
    SongTranslation:
      additionalProperties: false
      properties:
        language:
          maxLength: 35
          minLength: 1
          type: string
        lines:
          items:
            $ref: "#/components/schemas/SongTranslationLine"
          type: array
      required:
        - language
        - lines
      type: object
    SongTranslationLine:
      additionalProperties: false
      properties:
        source:
          type: string
        text:
          type: string
      required:
        - source
        - text
      type: object
    SongUse:
      additionalProperties: false
      properties:
        author:
          maxLength: 500
          type: string
        ccliNumber:
          maxLength: 20
          type:
            - string
            - "null"
        copyright:
          maxLength: 1000
          type: string
        room:
          $ref: "#/components/schemas/SongUseRoom"
          description: Needed to log the use if the room has since been deleted.
        songId:
          pattern: ^[A-Za-z0-9_-]{1,80}$
          type: string
        title:
          maxLength: 200
          minLength: 1
          type: string
        usedAt:
          format: date-time
          type: string
      required:
        - songId
        - usedAt
        - title
        - author
        - copyright
        - ccliNumber
      type: object
    SongUseRoom:
      additionalProperties: false
      properties:
        name:
          maxLength: 60
          minLength: 1
          type: string
        timeZone:
          maxLength: 64
          minLength: 1
          type: string
      required:
        - name
        - timeZone
      type: object
    SongWriteResult:
      additionalProperties: false
      properties:
        conflictCopy:
          oneOf:
            - $ref: "#/components/schemas/Song"
              description: The submitted song under a new id, if another device changed the song first.
            - type: "null"
        song:
          $ref: "#/components/schemas/Song"
          description: The song that is now stored under the requested id.
      required:
        - song
        - conflictCopy
      type: object
    StageMessage:
      additionalProperties: false
      properties:
        text:
          type:
            - string
            - "null"
      required:
        - text
      type: object
    Style:
      additionalProperties: false
      properties:
        alignment:
          enum:
            - left
            - center
            - right
          type: string
        bg:
          pattern: ^(#[0-9a-fA-F]{6}|transparent|(gradient|media):[A-Za-z0-9_-]{1,80})$
          type: string
        color:
          pattern: ^#[0-9a-fA-F]{6}$
          type: string
        font:
          enum:
            - bricolage
            - sans
            - serif
          type: string
        id:
          maxLength: 80
          type: string
        lowerThird:
          type: boolean
        lowerThirdPosition:
          enum:
            - top
            - bottom
          type: string
        ownerId:
          description: Set by the server.
          type: string
        role:
          enum:
            - main
            - stage
            - stream
          type: string
        roomId:
          maxLength: 80
          minLength: 1
          type: string
        secondLanguage:
          maxLength: 35
          minLength: 1
          type:
            - string
            - "null"
        showCaptions:
          type: boolean
        sizePt:
          format: int64
          maximum: 400
          minimum: 8
          type: integer
        textEffect:
          enum:
            - none
            - shadow
            - outline
            - box
          type: string
      required:
        - roomId
        - role
        - font
        - sizePt
        - color
        - bg
        - lowerThird
        - lowerThirdPosition
        - alignment
        - textEffect
        - secondLanguage
        - showCaptions
        - id
      type: object
    TextSlide:
      additionalProperties: false
      properties:
        autoAdvanceSec:
          format: int64
          maximum: 600
          minimum: 1
          type:
            - integer
            - "null"
        id:
          maxLength: 80
          type: string
        notes:
          maxLength: 5000
          type: string
        ownerId:
          description: Set by the server.
          type: string
        text:
          maxLength: 100000
          minLength: 1
          type: string
        title:
          maxLength: 200
          type: string
      required:
        - title
        - text
        - notes
        - autoAdvanceSec
        - id
      type: object
    Timer:
      additionalProperties: false
      properties:
        durationSec:
          format: int64
          maximum: 86400
          minimum: 0
          type: integer
        id:
          maxLength: 80
          type: string
        label:
          maxLength: 200
          type: string
        mode:
          enum:
            - down
            - up
          type: string
        ownerId:
          description: Set by the server.
          type: string
        targetTime:
          description: HH:MM in the room's time zone.
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          type:
            - string
            - "null"
      required:
        - mode
        - durationSec
        - label
        - targetTime
        - id
      type: object
    TimerChange:
      additionalProperties: false
      properties:
        action:
          enum:
            - start
            - pause
            - reset
          type: string
        timerId:
          maxLength: 80
          minLength: 1
          type: string
      required:
        - action
        - timerId
      type: object
    TimerRun:
      additionalProperties: false
      properties:
        durationSec:
          format: int64
          type: integer
        label:
          type: string
        mode:
          enum:
            - down
            - up
          type: string
        pausedRemaining:
          format: int64
          type:
            - integer
            - "null"
        startedAt:
          format: date-time
          type: string
        timerId:
          type: string
      required:
        - timerId
        - startedAt
        - pausedRemaining
        - mode
        - label
        - durationSec
      type: object
    TranslatedLine:
      additionalProperties: false
      properties:
        origin:
          enum:
            - church
            - machine
            - original
          type: string
        text:
          type: string
      required:
        - text
        - origin
      type: object
    TranslationDraft:
      additionalProperties: false
      properties:
        lines:
          description: One per requested line. A line that could not be translated is empty.
          items:
            type: string
          type: array
      required:
        - lines
      type: object
    TranslationDraftRequest:
      additionalProperties: false
      properties:
        lines:
          items:
            type: string
          maxItems: 200
          minItems: 1
          type: array
        pair:
          $ref: "#/components/schemas/LanguagePair"
      required:
        - pair
        - lines
      type: object
    TranslationEngineStatus:
      additionalProperties: false
      properties:
        isConfigured:
          type: boolean
        pairs:
          items:
            $ref: "#/components/schemas/LanguagePair"
          type: array
      required:
        - isConfigured
        - pairs
      type: object
    UsageLog:
      additionalProperties: false
      properties:
        author:
          maxLength: 500
          type: string
        ccliNumber:
          maxLength: 20
          type:
            - string
            - "null"
        copyright:
          maxLength: 1000
          type: string
        id:
          type: string
        roomId:
          type: string
        roomName:
          type: string
        songId:
          type: string
        title:
          maxLength: 200
          minLength: 1
          type: string
        usedAt:
          description: When the song first went live on that day.
          format: date-time
          type: string
        usedOn:
          description: The date of usedAt in the room's time zone.
          format: date
          type: string
      required:
        - id
        - roomId
        - roomName
        - songId
        - usedAt
        - usedOn
        - title
        - author
        - copyright
        - ccliNumber
      type: object
    UsageLogList:
      additionalProperties: false
      properties:
        logs:
          items:
            $ref: "#/components/schemas/UsageLog"
          type: array
      required:
        - logs
      type: object
    UsageReport:
      additionalProperties: false
      properties:
        rows:
          description: Most used first.
          items:
            $ref: "#/components/schemas/UsageReportRow"
          type: array
      required:
        - rows
      type: object
    UsageReportRow:
      additionalProperties: false
      properties:
        author:
          maxLength: 500
          type: string
        ccliNumber:
          maxLength: 20
          type:
            - string
            - "null"
        copyright:
          maxLength: 1000
          type: string
        songIds:
          description: Most used first. The first song supplies the details.
          items:
            type: string
          type: array
        title:
          maxLength: 200
          minLength: 1
          type: string
        useCount:
          format: int64
          type: integer
      required:
        - songIds
        - useCount
        - title
        - author
        - copyright
        - ccliNumber
      type: object
    User:
      additionalProperties: false
      properties:
        ccliLicenceNumber:
          type: string
        createdAt:
          format: date-time
          type: string
        email:
          description: Empty for a guest and in a volunteer's session.
          type: string
        id:
          type: string
        isGuest:
          type: boolean
        streamingLicenceNumber:
          type: string
      required:
        - id
        - email
        - isGuest
        - ccliLicenceNumber
        - streamingLicenceNumber
        - createdAt
      type: object
    Volunteer:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        id:
          type: string
        lastSeenAt:
          format: date-time
          type: string
        name:
          type: string
      required:
        - id
        - name
        - createdAt
        - lastSeenAt
      type: object
    VolunteerList:
      additionalProperties: false
      properties:
        volunteers:
          items:
            $ref: "#/components/schemas/Volunteer"
          type: array
      required:
        - volunteers
      type: object
  securitySchemes:
    session:
      bearerFormat: JWT
      scheme: bearer
      type: http
info:
  title: Versicle API
  version: 1.0.0
openapi: 3.1.0
paths:
  /account:
    get:
      operationId: getAccount
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get the caller's user
      x-access: owner
  /account/deletion:
    post:
      operationId: deleteAccount
      parameters:
        - description: Selects the language of the mail.
          in: header
          name: Accept-Language
          schema:
            description: Selects the language of the mail.
            maxLength: 1000
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AccountDeletionRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Delete the user with all records, files and sessions
      x-access: owner
  /account/licence:
    put:
      operationId: putLicence
      parameters:
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LicenceNumbers"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Set the church's licence numbers
      x-access: owner
  /auth/guest:
    post:
      operationId: createGuest
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthSession"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Create a guest and its session
      x-access: public
  /auth/login:
    post:
      operationId: logIn
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Credentials"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthSession"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Start a session with an email and a password
      x-access: public
  /auth/logout:
    post:
      operationId: logOut
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Revoke the caller's session
      x-access: volunteer
  /auth/merge-guest:
    post:
      operationId: mergeGuest
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GuestMerge"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Move a guest's records into the account
      x-access: owner
  /auth/password:
    post:
      operationId: changePassword
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordChange"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Change the password and revoke the owner's other sessions
      x-access: owner
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      parameters:
        - description: Selects the language of the mail.
          in: header
          name: Accept-Language
          schema:
            description: Selects the language of the mail.
            maxLength: 1000
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetRequest"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Mail a reset link; the response is the same for an unknown email
      x-access: public
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetConfirmation"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Set a password with a reset token and revoke every session
      x-access: public
  /auth/upgrade:
    post:
      operationId: upgradeGuest
      parameters:
        - description: Selects the language of the mail.
          in: header
          name: Accept-Language
          schema:
            description: Selects the language of the mail.
            maxLength: 1000
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Credentials"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthSession"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Turn the guest into an account, keeping its records and its session
      x-access: owner
  /caption-engine:
    get:
      operationId: getCaptionEngine
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CaptionEngine"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Report whether this server has a speech recogniser
      x-access: volunteer
  /changes:
    get:
      operationId: listChanges
      parameters:
        - description: The cursor of the last page applied; 0 for everything.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the last page applied; 0 for everything.
            format: int64
            minimum: 0
            type: integer
        - description: The maximum number of changes in the page; 500 if omitted.
          explode: false
          in: query
          name: limit
          schema:
            description: The maximum number of changes in the page; 500 if omitted.
            format: int64
            maximum: 500
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChangePage"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List records changed and deleted after a cursor
      x-access: volunteer
  /display-codes/redeem:
    post:
      operationId: redeemDisplayCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DisplayCodeRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DisplayCredential"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Exchange the code of a browser link for a display token
      x-access: public
  /displays/self:
    delete:
      operationId: unpairOwnDisplay
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Unpair the display whose token is the bearer token
      x-access: public
  /displays/{id}:
    delete:
      operationId: unpairDisplay
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Unpair a display
      x-access: owner
    patch:
      operationId: updateDisplay
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DisplayPatch"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Display"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Rename a display or change its role
      x-access: owner
  /displays/{id}/link:
    post:
      operationId: replaceDisplayLink
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DisplayLink"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Revoke a display's link and return a new one
      x-access: owner
  /healthz:
    get:
      operationId: checkLiveness
      responses:
        "200":
          content:
            application/json:
              schema:
                type: string
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Check that the process is running
      x-access: public
  /import/pdf:
    post:
      description: A rejected document has the code malformed_file, pdf_locked, pdf_no_text or pdf_too_large.
      operationId: importPdf
      requestBody:
        content:
          application/pdf:
            schema:
              contentMediaType: application/octet-stream
              format: binary
              type: string
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExtractedText"
          description: The document's text
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Extract the text of a PDF chord chart
      x-access: volunteer
  /invitations/accept:
    post:
      operationId: acceptInvitation
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationAcceptance"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthSession"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Start a volunteer's session
      x-access: public
  /media:
    post:
      operationId: uploadMedia
      parameters:
        - in: query
          name: mediaSlideId
          required: true
          schema:
            type: string
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                file:
                  contentMediaType: application/octet-stream
                  format: binary
                  type: string
              required:
                - file
              type: object
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaSlide"
          description: The slide with its new storagePath
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Upload or replace the file of a media slide
      x-access: volunteer
  /media-slides:
    get:
      operationId: listMediaSlides
      parameters:
        - description: The cursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the previous page.
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 100
            format: int64
            maximum: 500
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageMediaSlide"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List MediaSlide records, oldest change first
      x-access: volunteer
  /media-slides/{id}:
    delete:
      operationId: deleteMediaSlide
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Delete a MediaSlide
      x-access: owner
    get:
      operationId: getMediaSlide
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaSlide"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get a MediaSlide
      x-access: volunteer
    put:
      operationId: putMediaSlide
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MediaSlide"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaSlide"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Create or replace a MediaSlide
      x-access: volunteer
  /media/{id}:
    get:
      operationId: downloadMedia
      parameters:
        - description: The slide's storagePath.
          in: path
          name: id
          required: true
          schema:
            type: string
        - in: query
          name: signature
          schema:
            type: string
        - in: header
          name: Range
          schema:
            type: string
      responses:
        "200":
          content:
            image/*:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
            video/*:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: The whole file
        "206":
          content:
            image/*:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
            video/*:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: The requested range
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Download a file with its owner's session or with its signature
      x-access: public
  /media/{id}/link:
    get:
      operationId: getMediaLink
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MediaLink"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get the signed URL of a file
      x-access: volunteer
  /pairing-codes:
    post:
      operationId: createPairingCode
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PairingCodeRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PairingCode"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Issue a code and a token for an unpaired display
      x-access: public
  /playlists:
    get:
      operationId: listPlaylists
      parameters:
        - description: The cursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the previous page.
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 100
            format: int64
            maximum: 500
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PagePlaylist"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List Playlist records, oldest change first
      x-access: volunteer
  /playlists/{id}:
    delete:
      operationId: deletePlaylist
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Delete a Playlist
      x-access: owner
    get:
      operationId: getPlaylist
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Playlist"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get a Playlist
      x-access: volunteer
    put:
      operationId: putPlaylist
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Playlist"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Playlist"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Create or replace a Playlist
      x-access: owner
  /readyz:
    get:
      operationId: checkReadiness
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Readiness"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Check that PostgreSQL is reachable
      x-access: public
  /rooms:
    get:
      operationId: listRooms
      parameters:
        - description: The cursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the previous page.
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 100
            format: int64
            maximum: 500
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageRoom"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List Room records, oldest change first
      x-access: volunteer
  /rooms/{id}:
    delete:
      operationId: deleteRoom
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Delete a Room
      x-access: owner
    get:
      operationId: getRoom
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Room"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get a Room
      x-access: volunteer
    put:
      operationId: putRoom
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Room"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Room"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Create or replace a Room
      x-access: owner
  /rooms/{id}/displays:
    get:
      operationId: listDisplays
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DisplayList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List a room's displays
      x-access: volunteer
    post:
      operationId: createDisplayLink
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DisplayLinkRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DisplayLink"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Add a browser display and return its link
      x-access: owner
  /rooms/{id}/displays/claim:
    post:
      operationId: claimDisplay
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DisplayClaim"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Display"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Pair the display that shows a code, with the main role
      x-access: owner
  /rooms/{id}/follow-code:
    post:
      operationId: regenerateFollowCode
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Room"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Replace a room's follow code, which disconnects its followers
      x-access: owner
  /rooms/{id}/invitations:
    post:
      operationId: createInvitation
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Create a single-use invitation to a room
      x-access: owner
  /rooms/{id}/live:
    get:
      operationId: getLiveState
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveUpdate"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get a room's live state, as operators receive it
      x-access: volunteer
  /rooms/{id}/rehearsal:
    put:
      operationId: putRehearsal
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Rehearsal"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Room"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Switch rehearsal mode, which keeps songs out of the usage log
      x-access: volunteer
  /rooms/{id}/usage-logs:
    post:
      operationId: logOfflineUse
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SongUse"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Log a song that was shown offline, once per room and day
      x-access: volunteer
  /rooms/{id}/volunteers:
    get:
      operationId: listVolunteers
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VolunteerList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List a room's volunteers
      x-access: owner
  /server-info:
    get:
      operationId: getServerInfo
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ServerInfo"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Get the server's version and public URL
      x-access: public
  /setlist-items:
    get:
      operationId: listSetlistItems
      parameters:
        - description: The cursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the previous page.
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 100
            format: int64
            maximum: 500
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageItem"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List SetlistItem records, oldest change first
      x-access: volunteer
  /setlist-items/{id}:
    delete:
      operationId: deleteSetlistItem
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Delete a SetlistItem
      x-access: volunteer
    get:
      operationId: getSetlistItem
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SetlistItem"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get a SetlistItem
      x-access: volunteer
    put:
      operationId: putSetlistItem
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SetlistItem"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SetlistItem"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Create or replace a SetlistItem
      x-access: volunteer
  /songs:
    get:
      operationId: listSongs
      parameters:
        - description: The cursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the previous page.
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 100
            format: int64
            maximum: 500
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageSong"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List Song records, oldest change first
      x-access: volunteer
  /songs/{id}:
    delete:
      operationId: deleteSong
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Delete a Song
      x-access: owner
    get:
      operationId: getSong
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Song"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get a Song
      x-access: volunteer
    put:
      operationId: putSong
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Song"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SongWriteResult"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Create or replace a Song
      x-access: volunteer
  /styles:
    get:
      operationId: listStyles
      parameters:
        - description: The cursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the previous page.
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 100
            format: int64
            maximum: 500
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageStyle"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List Style records, oldest change first
      x-access: volunteer
  /styles/{id}:
    delete:
      operationId: deleteStyle
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Delete a Style
      x-access: owner
    get:
      operationId: getStyle
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Style"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get a Style
      x-access: volunteer
    put:
      operationId: putStyle
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Style"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Style"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Create or replace a Style
      x-access: owner
  /text-slides:
    get:
      operationId: listTextSlides
      parameters:
        - description: The cursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the previous page.
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 100
            format: int64
            maximum: 500
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageTextSlide"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List TextSlide records, oldest change first
      x-access: volunteer
  /text-slides/{id}:
    delete:
      operationId: deleteTextSlide
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Delete a TextSlide
      x-access: owner
    get:
      operationId: getTextSlide
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TextSlide"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get a TextSlide
      x-access: volunteer
    put:
      operationId: putTextSlide
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TextSlide"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TextSlide"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Create or replace a TextSlide
      x-access: volunteer
  /timers:
    get:
      operationId: listTimers
      parameters:
        - description: The cursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the previous page.
            format: int64
            minimum: 0
            type: integer
        - explode: false
          in: query
          name: limit
          schema:
            default: 100
            format: int64
            maximum: 500
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageTimer"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List Timer records, oldest change first
      x-access: volunteer
  /timers/{id}:
    delete:
      operationId: deleteTimer
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Delete a Timer
      x-access: owner
    get:
      operationId: getTimer
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Timer"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get a Timer
      x-access: volunteer
    put:
      operationId: putTimer
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: A retry with the same key gets the first result.
          in: header
          name: Idempotency-Key
          schema:
            description: A retry with the same key gets the first result.
            maxLength: 200
            type: string
        - description: The live setlist item that this write may remove.
          explode: false
          in: query
          name: confirmedLiveItemId
          schema:
            description: The live setlist item that this write may remove.
            maxLength: 80
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/Timer"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Timer"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Create or replace a Timer
      x-access: volunteer
  /translation/drafts:
    post:
      operationId: draftTranslation
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TranslationDraftRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TranslationDraft"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Translate lines by machine
      x-access: volunteer
  /translation/engine:
    get:
      operationId: getTranslationEngine
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TranslationEngineStatus"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Get the engine's language pairs
      x-access: volunteer
  /translation/languages:
    get:
      operationId: listFollowerLanguages
      parameters:
        - explode: false
          in: query
          name: followCode
          required: true
          schema:
            maxLength: 20
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LanguageList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: List the languages in which a room's setlist can be read
      x-access: public
  /usage-logs:
    get:
      operationId: listUsageLogs
      parameters:
        - description: The first date, inclusive.
          explode: false
          in: query
          name: from
          required: true
          schema:
            description: The first date, inclusive.
            format: date
            pattern: ^[1-9]
            type: string
        - description: The last date, inclusive.
          explode: false
          in: query
          name: to
          required: true
          schema:
            description: The last date, inclusive.
            format: date
            type: string
        - description: Omit it for every room, including deleted ones.
          explode: false
          in: query
          name: roomId
          schema:
            description: Omit it for every room, including deleted ones.
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
        - description: The songIds of a report row.
          explode: false
          in: query
          name: songIds
          required: true
          schema:
            description: The songIds of a report row.
            items:
              type: string
            maxItems: 100
            type: array
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UsageLogList"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: List the uses of songs
      x-access: owner
  /usage-logs/final:
    post:
      operationId: logFinalUses
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FinalUses"
        required: true
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      summary: Log the offline uses of the ended volunteer session whose token is the bearer token, once
      x-access: public
  /usage-logs/{id}:
    delete:
      operationId: deleteUsageLog
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Remove a mistaken use
      x-access: owner
  /usage-report:
    get:
      operationId: getUsageReport
      parameters:
        - description: The first date, inclusive.
          explode: false
          in: query
          name: from
          required: true
          schema:
            description: The first date, inclusive.
            format: date
            pattern: ^[1-9]
            type: string
        - description: The last date, inclusive.
          explode: false
          in: query
          name: to
          required: true
          schema:
            description: The last date, inclusive.
            format: date
            type: string
        - description: Omit it for every room, including deleted ones.
          explode: false
          in: query
          name: roomId
          schema:
            description: Omit it for every room, including deleted ones.
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UsageReport"
          description: OK
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Count song uses by CCLI number
      x-access: owner
  /volunteers/{id}:
    delete:
      operationId: revokeVolunteer
      parameters:
        - in: path
          name: id
          required: true
          schema:
            pattern: ^[A-Za-z0-9_-]{1,80}$
            type: string
      responses:
        "204":
          description: No Content
        default:
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ApiError"
          description: Error
      security:
        - session: []
      summary: Revoke a volunteer's session
      x-access: owner
x-socket-events:
  caption:audio:
    $ref: "#/components/schemas/CaptionAudio"
  caption:line:
    $ref: "#/components/schemas/CaptionLine"
  caption:start:
    $ref: "#/components/schemas/CaptionStart"
  caption:status:
    $ref: "#/components/schemas/CaptionStatus"
  connect:
    $ref: "#/components/schemas/SocketAuth"
  display:presence:
    $ref: "#/components/schemas/DisplayPresence"
  display:status:
    $ref: "#/components/schemas/DisplayStatus"
  follower:language:
    $ref: "#/components/schemas/FollowerLanguage"
  live:command:
    $ref: "#/components/schemas/LiveCommand"
  live:command:ack:
    $ref: "#/components/schemas/CommandAck"
  live:update:
    $ref: "#/components/schemas/LiveUpdate"
  session:end:
    $ref: "#/components/schemas/SessionEnd"
  stage:message:
    $ref: "#/components/schemas/StageMessage"
