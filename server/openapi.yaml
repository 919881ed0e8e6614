components:
  schemas:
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
          description: Songs shown before this time are not logged as uses.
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
    Song:
      additionalProperties: false
      properties:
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
          maximum: 1000000000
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
x-socket-events: {}
