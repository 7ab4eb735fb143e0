# Made from packages/core by `npm run openapi`.
openapi: 3.1.0
info:
  title: Studshelf API
  version: "1"
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
  responses:
    Error:
      description: An error, with a message for the user
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
      required:
        - token
        - user
    User:
      type: object
      properties:
        id:
          type: string
        email:
          type:
            - string
            - "null"
        displayName:
          type: string
        avatarPath:
          type:
            - string
            - "null"
        currency:
          type: string
        isPublic:
          type: boolean
        showCollection:
          type: boolean
        isCurator:
          type: boolean
        createdAt:
          type: string
      required:
        - id
        - email
        - displayName
        - avatarPath
        - currency
        - isPublic
        - showCollection
        - isCurator
        - createdAt
    Brand:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        isFeatured:
          type: boolean
        isMainstream:
          type: boolean
        aliases:
          type: array
          items:
            type: string
      required:
        - id
        - name
        - isFeatured
        - isMainstream
        - aliases
    CatalogSet:
      type: object
      properties:
        id:
          type: string
        brandId:
          type: string
          pattern: ^[a-z0-9][a-z0-9-]{0,59}$
        setNumber:
          type: string
          minLength: 1
          maxLength: 20
          pattern: ^[A-Za-z0-9-]+$
        name:
          type: string
          minLength: 1
          maxLength: 200
        year:
          type:
            - integer
            - "null"
          minimum: 1900
          maximum: 2199
        pieces:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000
        theme:
          type:
            - string
            - "null"
          maxLength: 80
        releaseDate:
          type:
            - string
            - "null"
          format: date
        retireDate:
          type:
            - string
            - "null"
          format: date
        msrp:
          type:
            - string
            - "null"
          pattern: ^\d{1,10}(\.\d{1,4})?$
        msrpCurrency:
          type:
            - string
            - "null"
        estValue:
          type:
            - string
            - "null"
          pattern: ^\d{1,10}(\.\d{1,4})?$
        valueCurrency:
          type:
            - string
            - "null"
        valueDate:
          type:
            - string
            - "null"
          format: date
        ean:
          type:
            - string
            - "null"
          pattern: ^\d{8,14}$
        imagePath:
          type:
            - string
            - "null"
        source:
          type: string
          enum:
            - curated
            - external
            - community
      required:
        - id
        - brandId
        - setNumber
        - name
        - year
        - pieces
        - theme
        - releaseDate
        - retireDate
        - msrp
        - msrpCurrency
        - estValue
        - valueCurrency
        - valueDate
        - ean
        - imagePath
        - source
    Problem:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
      required:
        - code
        - message
    OwnedSet:
      type: object
      properties:
        brandId:
          type: string
          pattern: ^[a-z0-9][a-z0-9-]{0,59}$
        setNumber:
          type: string
          minLength: 1
          maxLength: 20
          pattern: ^[A-Za-z0-9-]+$
        name:
          type: string
          maxLength: 200
        currency:
          type: string
        notes:
          type: string
          maxLength: 1000
        addedAt:
          type: string
          format: date-time
        pieces:
          type: integer
          minimum: 0
          maximum: 1000000
        status:
          type: string
          enum:
            - backlog
            - in_progress
            - built
        quantity:
          type: integer
          minimum: 1
          maximum: 99
        price:
          type:
            - string
            - "null"
          pattern: ^\d{1,10}(\.\d{1,4})?$
        purchaseDate:
          type:
            - string
            - "null"
          format: date
        location:
          type: string
          maxLength: 80
        tags:
          type: array
          items:
            type: string
            maxLength: 30
            pattern: ^[^,]+$
          maxItems: 20
        startedOn:
          type:
            - string
            - "null"
          format: date
        builtOn:
          type:
            - string
            - "null"
          format: date
        photoPath:
          type:
            - string
            - "null"
          pattern: ^\/media\/[0-9a-f]{32}\.jpg$
        id:
          type: string
        updatedAt:
          type: string
        stamps:
          type: string
          description: When each field was last set; see docs/sync.md
        catalogSetId:
          type:
            - string
            - "null"
        catalog:
          $ref: "#/components/schemas/CarriedFacts"
        inherited:
          type: array
          items:
            type: string
            enum:
              - name
              - pieces
      required:
        - brandId
        - setNumber
        - name
        - currency
        - notes
        - addedAt
        - pieces
        - status
        - quantity
        - price
        - purchaseDate
        - location
        - tags
        - startedOn
        - builtOn
        - photoPath
        - id
        - updatedAt
        - stamps
        - catalogSetId
        - catalog
    CarriedFacts:
      type:
        - object
        - "null"
      properties:
        id:
          type: string
        name:
          type: string
          minLength: 1
          maxLength: 200
        year:
          type:
            - integer
            - "null"
          minimum: 1900
          maximum: 2199
        pieces:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000
        theme:
          type:
            - string
            - "null"
          maxLength: 80
        releaseDate:
          type:
            - string
            - "null"
          format: date
        retireDate:
          type:
            - string
            - "null"
          format: date
        msrp:
          type:
            - string
            - "null"
          pattern: ^\d{1,10}(\.\d{1,4})?$
        msrpCurrency:
          type:
            - string
            - "null"
        estValue:
          type:
            - string
            - "null"
          pattern: ^\d{1,10}(\.\d{1,4})?$
        valueCurrency:
          type:
            - string
            - "null"
        valueDate:
          type:
            - string
            - "null"
          format: date
        imagePath:
          type:
            - string
            - "null"
      required:
        - id
        - name
        - year
        - pieces
        - theme
        - releaseDate
        - retireDate
        - msrp
        - msrpCurrency
        - estValue
        - valueCurrency
        - valueDate
        - imagePath
    WishItem:
      type: object
      properties:
        brandId:
          type: string
          pattern: ^[a-z0-9][a-z0-9-]{0,59}$
        setNumber:
          type: string
          minLength: 1
          maxLength: 20
          pattern: ^[A-Za-z0-9-]+$
        name:
          type: string
          maxLength: 200
        currency:
          type: string
        notes:
          type: string
          maxLength: 1000
        addedAt:
          type: string
          format: date-time
        targetPrice:
          type:
            - string
            - "null"
          pattern: ^\d{1,10}(\.\d{1,4})?$
        priority:
          type: number
          enum:
            - 1
        retireDate:
          type:
            - string
            - "null"
          format: date
        id:
          type: string
        updatedAt:
          type: string
        stamps:
          type: string
          description: When each field was last set; see docs/sync.md
        catalogSetId:
          type:
            - string
            - "null"
        catalog:
          $ref: "#/components/schemas/CarriedFacts"
        inherited:
          type: array
          items:
            type: string
            enum:
              - name
              - pieces
      required:
        - brandId
        - setNumber
        - name
        - currency
        - notes
        - addedAt
        - targetPrice
        - priority
        - retireDate
        - id
        - updatedAt
        - stamps
        - catalogSetId
        - catalog
    BadgeAward:
      type: object
      properties:
        badgeCode:
          type: string
          enum:
            - first_set
            - ten_sets
            - fifty_sets
            - 10k_pieces
            - builder
            - brand_explorer
            - backlog_zero
        earnedAt:
          type: string
      required:
        - badgeCode
        - earnedAt
    Alert:
      type: object
      properties:
        id:
          type: string
        wishItemId:
          type: string
        kind:
          type: string
          enum:
            - retiring_soon
        createdAt:
          type: string
        read:
          type: boolean
      required:
        - id
        - wishItemId
        - kind
        - createdAt
        - read
    Submission:
      type: object
      properties:
        id:
          type: string
        kind:
          type: string
          enum:
            - new
            - correction
        catalogSetId:
          type:
            - string
            - "null"
        payload:
          $ref: "#/components/schemas/SubmittedFacts"
        photoPath:
          type:
            - string
            - "null"
        status:
          type: string
          enum:
            - pending
            - approved
            - rejected
        reason:
          type:
            - string
            - "null"
        createdAt:
          type: string
        current:
          type:
            - object
            - "null"
          properties:
            id:
              type: string
            brandId:
              type: string
              pattern: ^[a-z0-9][a-z0-9-]{0,59}$
            setNumber:
              type: string
              minLength: 1
              maxLength: 20
              pattern: ^[A-Za-z0-9-]+$
            name:
              type: string
              minLength: 1
              maxLength: 200
            year:
              type:
                - integer
                - "null"
              minimum: 1900
              maximum: 2199
            pieces:
              type:
                - integer
                - "null"
              minimum: 0
              maximum: 1000000
            theme:
              type:
                - string
                - "null"
              maxLength: 80
            releaseDate:
              type:
                - string
                - "null"
              format: date
            retireDate:
              type:
                - string
                - "null"
              format: date
            msrp:
              type:
                - string
                - "null"
              pattern: ^\d{1,10}(\.\d{1,4})?$
            msrpCurrency:
              type:
                - string
                - "null"
            estValue:
              type:
                - string
                - "null"
              pattern: ^\d{1,10}(\.\d{1,4})?$
            valueCurrency:
              type:
                - string
                - "null"
            valueDate:
              type:
                - string
                - "null"
              format: date
            ean:
              type:
                - string
                - "null"
              pattern: ^\d{8,14}$
            imagePath:
              type:
                - string
                - "null"
            source:
              type: string
              enum:
                - curated
                - external
                - community
          required:
            - id
            - brandId
            - setNumber
            - name
            - year
            - pieces
            - theme
            - releaseDate
            - retireDate
            - msrp
            - msrpCurrency
            - estValue
            - valueCurrency
            - valueDate
            - ean
            - imagePath
            - source
          description: The set as the catalog has it now
      required:
        - id
        - kind
        - catalogSetId
        - payload
        - photoPath
        - status
        - reason
        - createdAt
        - current
    SubmittedFacts:
      type: object
      properties:
        brandId:
          type: string
          pattern: ^[a-z0-9][a-z0-9-]{0,59}$
        setNumber:
          type: string
          minLength: 1
          maxLength: 20
          pattern: ^[A-Za-z0-9-]+$
        name:
          type: string
          minLength: 1
          maxLength: 200
        year:
          type:
            - integer
            - "null"
          minimum: 1900
          maximum: 2199
        pieces:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000
        theme:
          type:
            - string
            - "null"
          maxLength: 80
        releaseDate:
          type:
            - string
            - "null"
          format: date
        retireDate:
          type:
            - string
            - "null"
          format: date
        msrp:
          type:
            - string
            - "null"
          pattern: ^\d{1,10}(\.\d{1,4})?$
        msrpCurrency:
          type:
            - string
            - "null"
        estValue:
          type:
            - string
            - "null"
          pattern: ^\d{1,10}(\.\d{1,4})?$
        valueCurrency:
          type:
            - string
            - "null"
        valueDate:
          type:
            - string
            - "null"
          format: date
        ean:
          type:
            - string
            - "null"
          pattern: ^\d{8,14}$
    Collector:
      type: object
      properties:
        id:
          type: string
        displayName:
          type: string
        avatarPath:
          type:
            - string
            - "null"
      required:
        - id
        - displayName
        - avatarPath
    PublicSet:
      type: object
      properties:
        brandId:
          type: string
          pattern: ^[a-z0-9][a-z0-9-]{0,59}$
        setNumber:
          type: string
          minLength: 1
          maxLength: 20
          pattern: ^[A-Za-z0-9-]+$
        name:
          type: string
          maxLength: 200
        pieces:
          type: integer
          minimum: 0
          maximum: 1000000
        status:
          type: string
          enum:
            - backlog
            - in_progress
            - built
        quantity:
          type: integer
          minimum: 1
          maximum: 99
        imagePath:
          type:
            - string
            - "null"
      required:
        - brandId
        - setNumber
        - name
        - pieces
        - status
        - quantity
        - imagePath
    Candidate:
      type: object
      properties:
        id:
          type: string
        brandId:
          type: string
          pattern: ^[a-z0-9][a-z0-9-]{0,59}$
        setNumber:
          type: string
          minLength: 1
          maxLength: 20
          pattern: ^[A-Za-z0-9-]+$
        name:
          type: string
          minLength: 1
          maxLength: 200
        year:
          type:
            - integer
            - "null"
          minimum: 1900
          maximum: 2199
        pieces:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 1000000
        theme:
          type:
            - string
            - "null"
          maxLength: 80
        releaseDate:
          type:
            - string
            - "null"
          format: date
        retireDate:
          type:
            - string
            - "null"
          format: date
        msrp:
          type:
            - string
            - "null"
          pattern: ^\d{1,10}(\.\d{1,4})?$
        msrpCurrency:
          type:
            - string
            - "null"
        estValue:
          type:
            - string
            - "null"
          pattern: ^\d{1,10}(\.\d{1,4})?$
        valueCurrency:
          type:
            - string
            - "null"
        valueDate:
          type:
            - string
            - "null"
          format: date
        ean:
          type:
            - string
            - "null"
          pattern: ^\d{8,14}$
        imagePath:
          type:
            - string
            - "null"
        source:
          type: string
          enum:
            - curated
            - external
            - community
        catalogSetId:
          type: string
        confidence:
          type: number
      required:
        - id
        - brandId
        - setNumber
        - name
        - year
        - pieces
        - theme
        - releaseDate
        - retireDate
        - msrp
        - msrpCurrency
        - estValue
        - valueCurrency
        - valueDate
        - ean
        - imagePath
        - source
        - catalogSetId
        - confidence
  parameters: {}
paths:
  /health:
    get:
      operationId: health
      summary: Whether the server can serve
      security: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
        default:
          $ref: "#/components/responses/Error"
  /auth/code:
    post:
      operationId: requestCode
      summary: Mail a code that signs up, signs in or resets a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
              required:
                - email
      responses:
        "202":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
        default:
          $ref: "#/components/responses/Error"
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
                code:
                  type: string
                  pattern: ^\d{6}$
                password:
                  type: string
                  minLength: 8
                  maxLength: 200
                displayName:
                  type: string
                  minLength: 3
                  maxLength: 30
                currency:
                  type: string
              required:
                - email
                - code
                - password
                - displayName
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/signin:
    post:
      operationId: signIn
      summary: Sign in by password, by code, or with an Apple or Google identity token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              anyOf:
                - type: object
                  properties:
                    email:
                      type: string
                      maxLength: 254
                      format: email
                    password:
                      type: string
                      minLength: 1
                      maxLength: 200
                  required:
                    - email
                    - password
                - type: object
                  properties:
                    email:
                      type: string
                      maxLength: 254
                      format: email
                    code:
                      type: string
                      pattern: ^\d{6}$
                  required:
                    - email
                    - code
                - type: object
                  properties:
                    provider:
                      type: string
                      enum:
                        - apple
                        - google
                    idToken:
                      type: string
                      maxLength: 8192
                    secret:
                      type: string
                      minLength: 32
                      maxLength: 200
                      description: The text whose SHA-256 began the sign-in
                    currency:
                      type: string
                  required:
                    - provider
                    - idToken
                    - secret
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/reset:
    post:
      operationId: resetPassword
      summary: Set a new password and end the other sessions
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
                code:
                  type: string
                  pattern: ^\d{6}$
                password:
                  type: string
                  minLength: 8
                  maxLength: 200
              required:
                - email
                - code
                - password
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/signout:
    post:
      operationId: signOut
      summary: End this session
      security:
        - session: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
        default:
          $ref: "#/components/responses/Error"
  /auth/providers:
    get:
      operationId: providers
      summary: The identity providers that this server is set up for
      security: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: string
                      enum:
                        - apple
                        - google
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
  /auth/{provider}/start:
    get:
      operationId: startProvider
      summary: Send a browser to the provider
      security: []
      parameters:
        - schema:
            type: string
            enum:
              - apple
              - google
          required: true
          name: provider
          in: path
        - schema:
            type: string
            pattern: ^[0-9a-f]{64}$
          required: true
          name: nonce
          in: query
      responses:
        "303":
          description: Success
        default:
          $ref: "#/components/responses/Error"
  /auth/{provider}/callback:
    get:
      operationId: providerCallback
      summary: Take Google's answer, and send the browser to the app with the identity
        token
      security: []
      parameters:
        - schema:
            type: string
            enum:
              - apple
              - google
          required: true
          name: provider
          in: path
        - schema:
            type: string
            maxLength: 200
          required: false
          name: state
          in: query
        - schema:
            type: string
            maxLength: 2000
          required: false
          name: code
          in: query
        - schema:
            type: string
            maxLength: 2000
          required: false
          name: user
          in: query
      responses:
        "303":
          description: Success
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: providerFormCallback
      summary: Take Apple's answer, and send the browser to the app with the identity
        token
      security: []
      parameters:
        - schema:
            type: string
            enum:
              - apple
              - google
          required: true
          name: provider
          in: path
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                state:
                  type: string
                  maxLength: 200
                code:
                  type: string
                  maxLength: 2000
                user:
                  type: string
                  maxLength: 2000
      responses:
        "303":
          description: Success
        default:
          $ref: "#/components/responses/Error"
  /account:
    get:
      operationId: account
      summary: The signed-in user
      security:
        - session: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateAccount
      summary: Change the profile and settings
      security:
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName:
                  type: string
                  minLength: 3
                  maxLength: 30
                avatarPath:
                  type:
                    - string
                    - "null"
                  pattern: ^\/media\/[0-9a-f]{32}\.jpg$
                currency:
                  type: string
                isPublic:
                  type: boolean
                showCollection:
                  type: boolean
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteAccount
      summary: End all sessions, hide the account, and start its removal
      security:
        - session: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
  /feedback:
    post:
      operationId: sendFeedback
      summary: Send feedback or an idea
      security:
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                text:
                  type: string
                  minLength: 10
                  maxLength: 2000
              required:
                - text
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
        default:
          $ref: "#/components/responses/Error"
  /brands:
    get:
      operationId: brands
      summary: Every brand, the featured ones first
      security:
        - session: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Brand"
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
  /catalog/search:
    get:
      operationId: searchCatalog
      summary: Search one brand or all, the best match first
      security:
        - session: []
      parameters:
        - schema:
            type: string
            maxLength: 80
            description: A brand's id, name or alias
          required: false
          description: A brand's id, name or alias
          name: brand
          in: query
        - schema:
            type: string
            minLength: 2
            maxLength: 100
          required: true
          name: q
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/CatalogSet"
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
  /catalog/lookup:
    get:
      operationId: lookUpSet
      summary: One set by brand and number
      security:
        - session: []
      parameters:
        - schema:
            type: string
            maxLength: 80
            description: A brand's id, name or alias
          required: true
          description: A brand's id, name or alias
          name: brand
          in: query
        - schema:
            type: string
            minLength: 1
            maxLength: 20
            pattern: ^[A-Za-z0-9-]+$
          required: true
          name: number
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CatalogSet"
        default:
          $ref: "#/components/responses/Error"
  /catalog/near:
    get:
      operationId: nearNumbers
      summary: Sets whose number has the same digits, those of the brand first
      security:
        - session: []
      parameters:
        - schema:
            type: string
            maxLength: 80
            description: A brand's id, name or alias
          required: true
          description: A brand's id, name or alias
          name: brand
          in: query
        - schema:
            type: string
            minLength: 1
            maxLength: 20
            pattern: ^[A-Za-z0-9-]+$
          required: true
          name: number
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/CatalogSet"
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
  /owned-sets:
    post:
      operationId: pushOwned
      summary: Merge a batch of OwnedSetChange, with a result for each
      security:
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                changes:
                  type: array
                  items: {}
                  maxItems: 500
              required:
                - changes
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        ok:
                          type: boolean
                        error:
                          $ref: "#/components/schemas/Problem"
                      required:
                        - id
                        - ok
                  generation:
                    type: string
                    description: Changes when the database is restored from a backup
                  serverTime:
                    type: string
                    format: date-time
                required:
                  - results
                  - generation
                  - serverTime
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: pullOwned
      summary: Owned sets changed since a cursor
      security:
        - session: []
      parameters:
        - schema:
            type: string
            maxLength: 200
          required: false
          name: since
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  deleted:
                    type: array
                    items:
                      type: string
                  deletedAt:
                    type: array
                    items:
                      type: string
                    description: The stamp of each deletion, in the same order
                  cursor:
                    type: string
                  more:
                    type: boolean
                  generation:
                    type: string
                    description: Changes when the database is restored from a backup
                  serverTime:
                    type: string
                    format: date-time
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/OwnedSet"
                required:
                  - deleted
                  - deletedAt
                  - cursor
                  - more
                  - generation
                  - serverTime
                  - items
        default:
          $ref: "#/components/responses/Error"
  /wishlist:
    post:
      operationId: pushWishlist
      summary: Merge a batch of WishChange, with a result for each
      security:
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                changes:
                  type: array
                  items: {}
                  maxItems: 500
              required:
                - changes
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        ok:
                          type: boolean
                        error:
                          $ref: "#/components/schemas/Problem"
                      required:
                        - id
                        - ok
                  generation:
                    type: string
                    description: Changes when the database is restored from a backup
                  serverTime:
                    type: string
                    format: date-time
                required:
                  - results
                  - generation
                  - serverTime
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: pullWishlist
      summary: Wishes changed since a cursor
      security:
        - session: []
      parameters:
        - schema:
            type: string
            maxLength: 200
          required: false
          name: since
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  deleted:
                    type: array
                    items:
                      type: string
                  deletedAt:
                    type: array
                    items:
                      type: string
                    description: The stamp of each deletion, in the same order
                  cursor:
                    type: string
                  more:
                    type: boolean
                  generation:
                    type: string
                    description: Changes when the database is restored from a backup
                  serverTime:
                    type: string
                    format: date-time
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/WishItem"
                required:
                  - deleted
                  - deletedAt
                  - cursor
                  - more
                  - generation
                  - serverTime
                  - items
        default:
          $ref: "#/components/responses/Error"
  /badges:
    get:
      operationId: badges
      summary: The badges earned
      security:
        - session: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/BadgeAward"
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
  /alerts:
    get:
      operationId: alerts
      summary: Alerts whose wish exists and retires within 60 days of `today`
      security:
        - session: []
      parameters:
        - schema:
            type: string
            format: date
            description: By default, counted on from the last check
          required: false
          description: By default, counted on from the last check
          name: today
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Alert"
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
  /alerts/check:
    post:
      operationId: checkAlerts
      summary: Give each wish that retires within 60 days its one alert
      security:
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                today:
                  type: string
                  format: date
              required:
                - today
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Alert"
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
  /alerts/read:
    post:
      operationId: readAlerts
      summary: Mark the alerts of these wishes as read
      security:
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                wishItemIds:
                  type: array
                  items:
                    type: string
                  maxItems: 500
              required:
                - wishItemIds
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
        default:
          $ref: "#/components/responses/Error"
  /submissions:
    get:
      operationId: submissions
      summary: One's own submissions, the newest first
      security:
        - session: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Submission"
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: submit
      summary: Submit a missing set or a correction
      security:
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  description: Makes a repeat after a lost reply change nothing
                kind:
                  type: string
                  enum:
                    - new
                    - correction
                catalogSetId:
                  type:
                    - string
                    - "null"
                  maxLength: 40
                payload:
                  $ref: "#/components/schemas/SubmittedFacts"
                photoPath:
                  type:
                    - string
                    - "null"
                  pattern: ^\/media\/[0-9a-f]{32}\.jpg$
              required:
                - kind
                - payload
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
        default:
          $ref: "#/components/responses/Error"
  /submissions/pending:
    get:
      operationId: pendingSubmissions
      summary: The submissions that have waited longest
      security:
        - session:
            - curator
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Submission"
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
  /submissions/{id}/approve:
    post:
      operationId: approve
      summary: Publish a submission, mended by `payload` if given
      security:
        - session:
            - curator
      parameters:
        - schema:
            type: string
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                payload:
                  $ref: "#/components/schemas/SubmittedFacts"
                withoutPhoto:
                  type: boolean
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
        default:
          $ref: "#/components/responses/Error"
  /submissions/{id}/reject:
    post:
      operationId: reject
      summary: Turn a submission down
      security:
        - session:
            - curator
      parameters:
        - schema:
            type: string
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  type: string
                  minLength: 1
                  maxLength: 500
              required:
                - reason
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Submission"
        default:
          $ref: "#/components/responses/Error"
  /catalog/{id}/withdraw:
    post:
      operationId: withdraw
      summary: Take a wrong set or photo out of the catalog; collections keep their
        entries
      security:
        - session:
            - curator
      parameters:
        - schema:
            type: string
            maxLength: 40
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                what:
                  type: string
                  enum:
                    - set
                    - photo
              required:
                - what
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
        default:
          $ref: "#/components/responses/Error"
  /community/stats:
    get:
      operationId: communityStats
      summary: Totals, most-owned sets and top brands, at most a minute old
      security:
        - session: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  totalUsers:
                    type: number
                  setsTracked:
                    type: number
                  mostOwned:
                    type: array
                    items:
                      type: object
                      properties:
                        brandId:
                          type: string
                          pattern: ^[a-z0-9][a-z0-9-]{0,59}$
                        setNumber:
                          type: string
                          minLength: 1
                          maxLength: 20
                          pattern: ^[A-Za-z0-9-]+$
                        name:
                          type: string
                          minLength: 1
                          maxLength: 200
                        pieces:
                          type:
                            - integer
                            - "null"
                          minimum: 0
                          maximum: 1000000
                        imagePath:
                          type:
                            - string
                            - "null"
                        catalogSetId:
                          type: string
                        owners:
                          type: number
                      required:
                        - brandId
                        - setNumber
                        - name
                        - pieces
                        - imagePath
                        - catalogSetId
                        - owners
                  topBrands:
                    type: array
                    items:
                      type: object
                      properties:
                        brandId:
                          type: string
                        sets:
                          type: number
                      required:
                        - brandId
                        - sets
                required:
                  - totalUsers
                  - setsTracked
                  - mostOwned
                  - topBrands
        default:
          $ref: "#/components/responses/Error"
  /profiles:
    get:
      operationId: searchProfiles
      summary: Public profiles by display name
      security:
        - session: []
      parameters:
        - schema:
            type: string
            minLength: 2
            maxLength: 100
          required: true
          name: q
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Collector"
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
  /profiles/{id}:
    get:
      operationId: profile
      summary: A public profile, with the first page of its collection where that is
        shown
      security:
        - session: []
      parameters:
        - schema:
            type: string
          required: true
          name: id
          in: path
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  displayName:
                    type: string
                  avatarPath:
                    type:
                      - string
                      - "null"
                  badges:
                    type: array
                    items:
                      $ref: "#/components/schemas/BadgeAward"
                  counts:
                    type: object
                    properties:
                      sets:
                        type: number
                      pieces:
                        type: number
                      built:
                        type: number
                      brands:
                        type: number
                    required:
                      - sets
                      - pieces
                      - built
                      - brands
                  collection:
                    type:
                      - object
                      - "null"
                    properties:
                      items:
                        type: array
                        items:
                          $ref: "#/components/schemas/PublicSet"
                      nextPage:
                        type:
                          - number
                          - "null"
                    required:
                      - items
                      - nextPage
                required:
                  - id
                  - displayName
                  - avatarPath
                  - badges
                  - counts
                  - collection
        default:
          $ref: "#/components/responses/Error"
  /profiles/{id}/sets:
    get:
      operationId: profileSets
      summary: A further page of a shown collection
      security:
        - session: []
      parameters:
        - schema:
            type: string
          required: true
          name: id
          in: path
        - schema:
            type: integer
            minimum: 1
            maximum: 20000
          required: true
          name: page
          in: query
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/PublicSet"
                  nextPage:
                    type:
                      - number
                      - "null"
                required:
                  - items
                  - nextPage
        default:
          $ref: "#/components/responses/Error"
  /media:
    post:
      operationId: uploadPhoto
      summary: Store a photo, and attach it to the account, set or submission that
        `targetId` names
      security:
        - session: []
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file:
                  type: string
                  format: binary
                kind:
                  type: string
                  enum:
                    - avatar
                    - submission
                    - set
                targetId:
                  type: string
                updatedAt:
                  type: string
                  format: date-time
                  description: When a set's photo was chosen
              required:
                - file
                - kind
      responses:
        "201":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  path:
                    type: string
                required:
                  - path
        default:
          $ref: "#/components/responses/Error"
  /media/{file}:
    get:
      operationId: photo
      summary: A JPEG that the user may see; `-thumb.jpg` is its small copy
      security:
        - session: []
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{32}(-thumb)?\.jpg$
          required: true
          name: file
          in: path
      responses:
        "200":
          description: Success
        default:
          $ref: "#/components/responses/Error"
  /identify:
    post:
      operationId: identify
      summary: Up to three catalog sets that a photo of at most 1024 px may show
      security:
        - session: []
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                image:
                  type: string
                  format: binary
              required:
                - image
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Candidate"
                required:
                  - items
        default:
          $ref: "#/components/responses/Error"
  /identify/prepare:
    post:
      operationId: prepareIdentify
      summary: Says that a photo is about to come, so that the server loads what it
        needs
      security:
        - session: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
        default:
          $ref: "#/components/responses/Error"
  /imports/rebrickable/lists:
    post:
      operationId: rebrickableLists
      summary: The set lists of a Rebrickable account, and the token that reads them
      security:
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              anyOf:
                - type: object
                  properties:
                    apiKey:
                      type: string
                      pattern: ^[\w-]{1,200}$
                    userToken:
                      type: string
                      pattern: ^[\w-]{1,200}$
                  required:
                    - apiKey
                    - userToken
                - type: object
                  properties:
                    apiKey:
                      type: string
                      pattern: ^[\w-]{1,200}$
                    username:
                      type: string
                      minLength: 1
                      maxLength: 254
                    password:
                      type: string
                      minLength: 1
                      maxLength: 200
                  required:
                    - apiKey
                    - username
                    - password
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: number
                        name:
                          type: string
                        sets:
                          type: number
                      required:
                        - id
                        - name
                        - sets
                  userToken:
                    type: string
                required:
                  - items
                  - userToken
        default:
          $ref: "#/components/responses/Error"
  /imports/rebrickable/sets:
    post:
      operationId: rebrickableSets
      summary: One page of a Rebrickable set list, as CSV rows
      security:
        - session: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                apiKey:
                  type: string
                  pattern: ^[\w-]{1,200}$
                userToken:
                  type: string
                  pattern: ^[\w-]{1,200}$
                listId:
                  type: integer
                  minimum: 0
                page:
                  type: integer
                  minimum: 1
                  maximum: 100
              required:
                - apiKey
                - userToken
                - listId
                - page
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        brand:
                          type: string
                        set_number:
                          type: string
                        name:
                          type: string
                        pieces:
                          type: string
                        quantity:
                          type: string
                      required:
                        - brand
                        - set_number
                        - name
                        - pieces
                        - quantity
                  total:
                    type: number
                  more:
                    type: boolean
                required:
                  - items
                  - total
                  - more
        default:
          $ref: "#/components/responses/Error"
webhooks: {}
