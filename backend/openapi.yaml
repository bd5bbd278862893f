openapi: 3.0.3
info:
  title: Cartellino API
  version: 1.0.0
  description: |
    Money is integer euro cents. A day is a calendar day in Europe/Rome. A list is paged by passing
    its `nextCursor` as `cursor`. Text in a JSON body is trimmed and its white space collapsed before
    validation. The id or barcode of a merged product or store resolves to the survivor. A bearer
    token that is not valid gets 401 on every operation, public ones included.
servers:
  - url: /
security:
  - bearer: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 while the database answers, else 503
      security: []
      responses:
        "200":
          description: Healthy
          content:
            application/json:
              schema: { type: object, required: [status], properties: { status: { type: string } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/social:
    post:
      operationId: signIn
      summary: Exchanges a provider's ID token for a session token, creating the user if needed
      description: "Errors: invalid_id_token, provider_not_configured (401)."
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/SignInInput" } } }
      responses:
        "200":
          description: Signed in
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Error" }
  /auth/callback:
    post:
      operationId: relayAuthCallback
      summary: Forwards a provider's form_post response to cartellino://auth
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                state: { type: string, maxLength: 200 }
                id_token: { type: string, maxLength: 8000 }
                error: { type: string, maxLength: 200 }
      responses:
        "200":
          description: A page that opens the app, and has a link that does the same
          content: { text/html: { schema: { type: string } } }
        default: { $ref: "#/components/responses/Error" }

  /me:
    get:
      operationId: getAccount
      summary: The signed-in user
      responses:
        "200": { $ref: "#/components/responses/User" }
        default: { $ref: "#/components/responses/Error" }
    put:
      operationId: updateAccount
      summary: Changes the nickname
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [nickname]
              properties: { nickname: { $ref: "#/components/schemas/Nickname" } }
      responses:
        "200": { $ref: "#/components/responses/User" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteAccount
      summary: Erases the account and its private data; its public prices stay, anonymised
      responses:
        "204": { description: Deleted }
        default: { $ref: "#/components/responses/Error" }
  /me/devices:
    get:
      operationId: listDevices
      summary: The devices signed in to the account, most recently seen first
      responses:
        "200":
          description: Devices
          content: { application/json: { schema: { $ref: "#/components/schemas/DeviceList" } } }
        default: { $ref: "#/components/responses/Error" }
  /me/devices/{deviceId}:
    delete:
      operationId: signOutDevice
      summary: Signs a device out, ending its HTTP and socket access
      parameters:
        - {
            name: deviceId,
            in: path,
            required: true,
            schema: { $ref: "#/components/schemas/ClientId" },
          }
      responses:
        "204": { description: Signed out }
        default: { $ref: "#/components/responses/Error" }
  /me/products:
    get:
      operationId: listPersonalProducts
      summary: The user's personal products, newest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200": { $ref: "#/components/responses/ProductList" }
        default: { $ref: "#/components/responses/Error" }
  /me/prices:
    get:
      operationId: listOwnPrices
      summary: The user's active and flagged reports, newest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Reports
          content: { application/json: { schema: { $ref: "#/components/schemas/OwnPriceList" } } }
        default: { $ref: "#/components/responses/Error" }

  /categories:
    get:
      operationId: listCategories
      summary: The whole two-level category tree
      security: []
      responses:
        "200":
          description: Categories
          content: { application/json: { schema: { $ref: "#/components/schemas/CategoryList" } } }
        default: { $ref: "#/components/responses/Error" }

  /products:
    get:
      operationId: findProductByBarcode
      summary: The public product with a barcode, else the caller's personal one
      description: "Errors: invalid_barcode (400)."
      security: []
      parameters:
        - {
            name: barcode,
            in: query,
            required: true,
            allowReserved: true,
            schema: { $ref: "#/components/schemas/BarcodeText" },
          }
      responses:
        "200": { $ref: "#/components/responses/ProductList" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createProduct
      summary: Creates a product; repeating the request with its id answers 200
      description: "Errors: invalid_barcode (400), photo_not_allowed (403), barcode_taken, id_conflict (409), category_not_found (422)."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: "#/components/schemas/ProductInput"
                - {
                    type: object,
                    required: [id],
                    properties: { id: { $ref: "#/components/schemas/Id" } },
                  }
      responses:
        "200": { $ref: "#/components/responses/Product" }
        "201": { $ref: "#/components/responses/Product" }
        default: { $ref: "#/components/responses/Error" }
  /products/search:
    get:
      operationId: searchProducts
      summary: Public products by name, brand or leading barcode digits, and by category
      security: []
      parameters:
        - $ref: "#/components/parameters/SearchText"
        - { name: categoryId, in: query, schema: { $ref: "#/components/schemas/CategoryId" } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Matches, best first
          content: { application/json: { schema: { $ref: "#/components/schemas/SearchResult" } } }
        default: { $ref: "#/components/responses/Error" }
  /products/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getProduct
      summary: One product
      description: "Errors: product_not_found, product_removed (404)."
      security: []
      responses:
        "200": { $ref: "#/components/responses/Product" }
        default: { $ref: "#/components/responses/Error" }
    put:
      operationId: updateProduct
      summary: Edits a product, or makes a personal product public
      description: |
        An `updatedAt` older than the stored one changes nothing and returns the stored product. An
        explicit `updatedAt` later than the deletion of a personal product restores it. An omitted
        optional field keeps its value. Errors: forbidden, product_locked, photo_not_allowed (403),
        barcode_taken, public_product_permanent (409).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ProductInput" } } }
      responses:
        "200": { $ref: "#/components/responses/Product" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteProduct
      summary: Deletes a personal product
      description: "Errors: forbidden (403) for a public product."
      parameters:
        - $ref: "#/components/parameters/UpdatedAt"
      responses:
        "204": { description: Deleted }
        default: { $ref: "#/components/responses/Error" }
  /products/{id}/edit-rights:
    get:
      operationId: getProductEditRights
      summary: The fields that the caller may change
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: Edit rights
          content: { application/json: { schema: { $ref: "#/components/schemas/EditRights" } } }
        default: { $ref: "#/components/responses/Error" }
  /lookup/{barcode}:
    get:
      operationId: lookUpBarcode
      summary: What the database knows of a barcode, to pre-fill the product form
      description: "Errors: invalid_barcode (400), product_not_found, product_removed (404)."
      security: []
      parameters:
        - {
            name: barcode,
            in: path,
            required: true,
            schema: { $ref: "#/components/schemas/BarcodeText" },
          }
      responses:
        "200":
          description: Known barcode
          content:
            { application/json: { schema: { $ref: "#/components/schemas/BarcodeReference" } } }
        default: { $ref: "#/components/responses/Error" }

  /media:
    post:
      operationId: uploadPhoto
      summary: Stores a JPEG, PNG or WebP photo of at most 1280 px a side and 500 KB
      description: "Errors: photo_too_large (413), invalid_photo (422)."
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties: { photo: { type: string, format: binary } }
      responses:
        "201":
          description: Stored
          content:
            application/json:
              schema:
                type: object
                required: [photoKey]
                properties: { photoKey: { $ref: "#/components/schemas/Id" } }
        default: { $ref: "#/components/responses/Error" }
  /media/{photoKey}:
    get:
      operationId: getPhoto
      summary: A photo; that of a personal product needs its owner's token
      security: []
      parameters:
        - { name: photoKey, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
        - {
            name: size,
            in: query,
            schema: { type: string, enum: [full, thumbnail], default: full },
          }
      responses:
        "200":
          description: The image
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /stores:
    get:
      operationId: listStores
      summary: Stores whose chain, name or address match `q`; nearest first with `near`
      security: []
      parameters:
        - $ref: "#/components/parameters/Near"
        - $ref: "#/components/parameters/SearchText"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Stores
          content: { application/json: { schema: { $ref: "#/components/schemas/StoreList" } } }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createStore
      summary: Creates a store; repeating the request with its id answers 200
      description: "Errors: duplicate_store, id_conflict (409), store_outside_italy (422)."
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/StoreInput" } } }
      responses:
        "200": { $ref: "#/components/responses/Store" }
        "201": { $ref: "#/components/responses/Store" }
        default: { $ref: "#/components/responses/Error" }
  /stores/{id}:
    get:
      operationId: getStore
      summary: One store
      description: "Errors: store_not_found (404), also for a hidden store."
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200": { $ref: "#/components/responses/Store" }
        default: { $ref: "#/components/responses/Error" }
  /chains:
    get:
      operationId: listChains
      summary: Up to 8 chain names that match `q`, those with the most stores first
      security: []
      parameters:
        - $ref: "#/components/parameters/SearchText"
      responses:
        "200":
          description: Chains
          content: { application/json: { schema: { $ref: "#/components/schemas/ChainList" } } }
        default: { $ref: "#/components/responses/Error" }
  /map/markers:
    get:
      operationId: listMapMarkers
      summary: At most 150 markers that together stand for every store inside `bounds`
      description: With `productId`, only the stores that have a current price for that product.
      security: []
      parameters:
        - name: bounds
          in: query
          required: true
          allowReserved: true
          description: south,west,north,east
          schema: { type: string, pattern: '^-?\d{1,3}(\.\d{1,20})?(,-?\d{1,3}(\.\d{1,20})?){3}$' }
        - { name: productId, in: query, schema: { $ref: "#/components/schemas/Id" } }
      responses:
        "200":
          description: Markers
          content: { application/json: { schema: { $ref: "#/components/schemas/MapMarkers" } } }
        default: { $ref: "#/components/responses/Error" }

  /prices:
    post:
      operationId: createPrice
      summary: Saves a price; a repeated `localId` answers 200 with the first result
      description: "Errors: product_not_found, product_removed, store_not_found (404), price_under_review (409)."
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PriceInput" } } }
      responses:
        "200": { $ref: "#/components/responses/Price" }
        "201": { $ref: "#/components/responses/Price" }
        default: { $ref: "#/components/responses/Error" }
  /prices/{id}:
    delete:
      operationId: withdrawPrice
      summary: Withdraws the caller's own report; the one that it superseded becomes active again
      description: "Errors: forbidden (403), price_not_found (404)."
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204": { description: Withdrawn }
        default: { $ref: "#/components/responses/Error" }
  /products/{id}/prices:
    get:
      operationId: listPrices
      summary: Active reports, newest first
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Days"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200": { $ref: "#/components/responses/PriceList" }
        default: { $ref: "#/components/responses/Error" }
  /products/{id}/price-summary:
    get:
      operationId: getPriceSummary
      summary: The inputs of the convenience bar, for all of Italy or within `radiusKm` of `near`
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Near"
        - $ref: "#/components/parameters/RadiusKm"
      responses:
        "200":
          description: Summary
          content: { application/json: { schema: { $ref: "#/components/schemas/PriceSummary" } } }
        default: { $ref: "#/components/responses/Error" }
  /products/{id}/store-prices:
    get:
      operationId: listStorePrices
      summary: Each store's latest report
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Days"
        - $ref: "#/components/parameters/Near"
        - name: sort
          in: query
          description: "`distance` requires `near`."
          schema: { type: string, enum: [price, distance], default: price }
        - { name: storeId, in: query, schema: { $ref: "#/components/schemas/Id" } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200": { $ref: "#/components/responses/PriceList" }
        default: { $ref: "#/components/responses/Error" }
  /products/{id}/price-report:
    get:
      operationId: getPriceReport
      summary: Statistics of the active reports in a window
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Days"
      responses:
        "200":
          description: Statistics
          content: { application/json: { schema: { $ref: "#/components/schemas/PriceReport" } } }
        default: { $ref: "#/components/responses/Error" }
  /products/{id}/alternatives:
    get:
      operationId: listAlternatives
      summary: Up to three products of the same subcategory and base unit with a lower unit price nearby
      description: The reference is the product's cheapest price in the radius, else its lowest in Italy.
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/RequiredNear"
        - $ref: "#/components/parameters/RadiusKm"
      responses:
        "200":
          description: Alternatives, lowest unit price first
          content:
            { application/json: { schema: { $ref: "#/components/schemas/AlternativeList" } } }
        default: { $ref: "#/components/responses/Error" }

  /favourites:
    get:
      operationId: listFavourites
      summary: Favourite products, most recently starred first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200": { $ref: "#/components/responses/ProductList" }
        default: { $ref: "#/components/responses/Error" }
  /favourites/{productId}:
    parameters:
      - $ref: "#/components/parameters/ProductId"
      - $ref: "#/components/parameters/UpdatedAt"
    put:
      operationId: addFavourite
      summary: Stars a product
      responses:
        "204": { $ref: "#/components/responses/Synced" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: removeFavourite
      summary: Removes the star of a product
      responses:
        "204": { $ref: "#/components/responses/Synced" }
        default: { $ref: "#/components/responses/Error" }

  /shopping-list/items:
    get:
      operationId: listShoppingListItems
      summary: The whole shopping list, in the order of addition
      responses:
        "200":
          description: Items
          content: { application/json: { schema: { $ref: "#/components/schemas/ShoppingList" } } }
        default: { $ref: "#/components/responses/Error" }
  /shopping-list/items/{productId}:
    parameters:
      - $ref: "#/components/parameters/ProductId"
      - $ref: "#/components/parameters/UpdatedAt"
    put:
      operationId: putShoppingListItem
      summary: Adds or changes an item
      description: "Errors: shopping_list_full (409) at 200 items."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                packCount: { allOf: [{ $ref: "#/components/schemas/PackCount" }], default: 1 }
                isChecked: { type: boolean, default: false }
      responses:
        "204": { $ref: "#/components/responses/Synced" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: removeShoppingListItem
      summary: Removes an item
      responses:
        "204": { $ref: "#/components/responses/Synced" }
        default: { $ref: "#/components/responses/Error" }
  /shopping-list/comparison:
    get:
      operationId: compareShoppingList
      summary: The stores within the radius, ranked by their total for the unticked items
      parameters:
        - $ref: "#/components/parameters/RequiredNear"
        - $ref: "#/components/parameters/RadiusKm"
      responses:
        "200":
          description: Comparison
          content: { application/json: { schema: { $ref: "#/components/schemas/ListComparison" } } }
        default: { $ref: "#/components/responses/Error" }

  /flags:
    post:
      operationId: createFlag
      summary: Flags a price, product or store; answers 200 with the caller's open flag if there is one
      description: "Errors: own_price_flag (403), price_not_found, product_not_found, store_not_found (404)."
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/FlagInput" } } }
      responses:
        "200": { $ref: "#/components/responses/Flag" }
        "201": { $ref: "#/components/responses/Flag" }
        default: { $ref: "#/components/responses/Error" }
  /moderation/flags:
    get:
      operationId: listModerationQueue
      summary: Flagged targets, automatically flagged prices first; or hidden targets. Moderators only
      parameters:
        - { name: state, in: query, schema: { type: string, enum: [open, hidden], default: open } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Queue
          content:
            { application/json: { schema: { $ref: "#/components/schemas/ModerationQueue" } } }
        default: { $ref: "#/components/responses/Error" }
  /moderation/{id}/hide:
    post:
      operationId: hideTarget
      summary: Hides the target of flag `id` and resolves its open flags. Moderators only
      description: "Errors: target_unavailable (409) for a merged or withdrawn target."
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204": { description: Hidden }
        default: { $ref: "#/components/responses/Error" }
  /moderation/{id}/restore:
    post:
      operationId: restoreTarget
      summary: Makes the target of flag `id` visible and resolves its open flags. Moderators only
      description: "Errors: target_unavailable (409) for a merged or withdrawn target."
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204": { description: Restored }
        default: { $ref: "#/components/responses/Error" }
  /moderation/{id}/merge:
    post:
      operationId: mergeTarget
      summary: Merges the product or store of flag `id` into another. Moderators only
      description: "Errors: target_unavailable (409), merge_into_self, merge_size_mismatch, merge_not_allowed (422)."
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [mergedInto]
              properties: { mergedInto: { $ref: "#/components/schemas/Id" } }
      responses:
        "204": { description: Merged }
        default: { $ref: "#/components/responses/Error" }
  /moderation/{id}/merge-candidates:
    get:
      operationId: listMergeCandidates
      summary: Likely duplicates of the target of flag `id`, or the matches of `q`. Moderators only
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/SearchText"
      responses:
        "200":
          description: Candidates; the array for the other target type is empty
          content:
            { application/json: { schema: { $ref: "#/components/schemas/MergeCandidates" } } }
        default: { $ref: "#/components/responses/Error" }

components:
  securitySchemes:
    bearer: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
    ProductId:
      { name: productId, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
    Cursor:
      { name: cursor, in: query, schema: { type: string, pattern: "^[A-Za-z0-9_-]{1,1500}$" } }
    Limit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
    Days:
      { name: days, in: query, schema: { type: integer, minimum: 1, maximum: 365, default: 90 } }
    SearchText:
      {
        name: q,
        in: query,
        allowEmptyValue: true,
        allowReserved: true,
        schema: { $ref: "#/components/schemas/SearchText" },
      }
    Near:
      { name: near, in: query, allowReserved: true, schema: { $ref: "#/components/schemas/Near" } }
    RequiredNear:
      {
        name: near,
        in: query,
        required: true,
        allowReserved: true,
        schema: { $ref: "#/components/schemas/Near" },
      }
    RadiusKm: { name: radiusKm, in: query, schema: { $ref: "#/components/schemas/RadiusKm" } }
    UpdatedAt:
      name: updatedAt
      in: query
      allowReserved: true
      description: When the user made the change; the latest wins. Defaults to now and is clamped to now.
      schema: { $ref: "#/components/schemas/Timestamp" }

  responses:
    Error:
      description: Any error
      content: { application/json: { schema: { $ref: "#/components/schemas/Error" } } }
    Synced:
      description: Applied, or ignored because a later write exists
    User:
      description: The user
      content: { application/json: { schema: { $ref: "#/components/schemas/User" } } }
    Product:
      description: The product
      content: { application/json: { schema: { $ref: "#/components/schemas/Product" } } }
    ProductList:
      description: Products
      content: { application/json: { schema: { $ref: "#/components/schemas/ProductList" } } }
    Store:
      description: The store
      content: { application/json: { schema: { $ref: "#/components/schemas/Store" } } }
    Price:
      description: The report
      content: { application/json: { schema: { $ref: "#/components/schemas/Price" } } }
    PriceList:
      description: Reports
      content: { application/json: { schema: { $ref: "#/components/schemas/PriceList" } } }
    Flag:
      description: The flag
      content: { application/json: { schema: { $ref: "#/components/schemas/Flag" } } }

  schemas:
    Id: { type: string, pattern: "^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$" }
    ClientId: { type: string, pattern: "^[A-Za-z0-9_][A-Za-z0-9._:-]{0,99}$" }
    CategoryId: { type: string, pattern: "^[a-z0-9-]{1,40}$" }
    Timestamp: { type: string, format: date-time, pattern: '^(19[7-9]\d|[2-9]\d{3})-\d\d-\d\dT' }
    Day: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$' }
    Near:
      {
        type: string,
        description: "lat,lng",
        pattern: '^-?\d{1,2}(\.\d{1,20})?, ?-?\d{1,3}(\.\d{1,20})?$',
      }
    NextCursor: { type: string, nullable: true }
    BarcodeText:
      {
        type: string,
        maxLength: 40,
        description: "EAN-13, EAN-8 or UPC-A; spaces and hyphens are ignored",
      }
    PriceCents: { type: integer, minimum: 1, maximum: 999999 }
    OptionalCents: { type: integer, nullable: true }
    Unit: { type: string, enum: [g, kg, ml, l, pcs] }
    Visibility: { type: string, enum: [public, personal] }
    Platform: { type: string, enum: [ios, android] }
    TargetType: { type: string, enum: [price, product, store] }
    FlagReason: { type: string, enum: [wrong_price, wrong_product, duplicate, offensive, other] }
    Nickname: { type: string, minLength: 3, maxLength: 20 }
    ProductName: { type: string, minLength: 2, maxLength: 80 }
    Brand: { type: string, nullable: true, minLength: 0, maxLength: 60 }
    Chain: { type: string, minLength: 2, maxLength: 60 }
    StoreName: { type: string, minLength: 2, maxLength: 80 }
    AddressText: { type: string, minLength: 2, maxLength: 160 }
    FlagNote: { type: string, nullable: true, minLength: 0, maxLength: 200 }
    SearchText: { type: string, minLength: 0, maxLength: 150 }
    NetQuantity: { type: number, minimum: 0.001, maximum: 999999 }
    PackCount: { type: integer, minimum: 1, maximum: 99 }
    RadiusKm: { type: number, minimum: 1, maximum: 30, default: 5 }

    ErrorCode:
      type: string
      enum:
        - validation_failed
        - invalid_barcode
        - unauthorized
        - invalid_id_token
        - provider_not_configured
        - forbidden
        - product_locked
        - photo_not_allowed
        - own_price_flag
        - not_found
        - product_not_found
        - product_removed
        - store_not_found
        - price_not_found
        - barcode_taken
        - id_conflict
        - duplicate_store
        - price_under_review
        - public_product_permanent
        - shopping_list_full
        - target_unavailable
        - payload_too_large
        - photo_too_large
        - invalid_photo
        - category_not_found
        - store_outside_italy
        - merge_into_self
        - merge_size_mismatch
        - merge_not_allowed
        - rate_limited
        - subscription_limit_reached
        - internal_error
        - service_unavailable
    Error:
      type: object
      required: [code, message, field]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string, description: For developers; the app translates `code` }
        field: { type: string, nullable: true }
        product:
          description: With barcode_taken, unless the existing product is hidden
          allOf: [{ $ref: "#/components/schemas/Product" }]
        candidates:
          description: With duplicate_store, the stores within 50 m; those of the same chain first
          type: array
          items: { $ref: "#/components/schemas/Store" }
        canConfirmDistinct:
          description: With duplicate_store, whether `isDistinctStore` would be accepted
          type: boolean

    SignInInput:
      type: object
      required: [provider, idToken, nonce, device]
      properties:
        provider: { type: string, enum: [google, apple] }
        idToken: { type: string, minLength: 1, maxLength: 8000 }
        nonce:
          {
            type: string,
            minLength: 1,
            maxLength: 200,
            description: The ID token holds its SHA-256 in hexadecimal,
          }
        device:
          type: object
          required: [id, platform, name]
          properties:
            id: { $ref: "#/components/schemas/ClientId" }
            platform: { $ref: "#/components/schemas/Platform" }
            name: { type: string, minLength: 1, maxLength: 100 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }
    User:
      type: object
      additionalProperties: false
      required: [id, nickname, role, contributionCount, priceCount, productCount, storeCount]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        nickname: { type: string }
        role: { type: string, enum: [user, moderator] }
        contributionCount:
          { type: integer, description: The sum of the three counts of active public items }
        priceCount: { type: integer }
        productCount: { type: integer }
        storeCount: { type: integer }
    Device:
      type: object
      required: [id, platform, name, lastSeenAt, isCurrent]
      properties:
        id: { type: string }
        platform: { $ref: "#/components/schemas/Platform" }
        name: { type: string }
        lastSeenAt: { type: string, format: date-time }
        isCurrent: { type: boolean }
    DeviceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Device" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }

    Category:
      type: object
      required: [id, name, nameEn, parentId, sortOrder]
      properties:
        id: { $ref: "#/components/schemas/CategoryId" }
        name: { type: string, description: In Italian }
        nameEn: { type: string }
        parentId: { type: string, nullable: true }
        sortOrder: { type: integer }
    CategoryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Category" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }

    ProductInput:
      type: object
      required: [name, categoryId, unit, netQuantity]
      properties:
        barcode: { type: string, nullable: true, maxLength: 40 }
        name: { $ref: "#/components/schemas/ProductName" }
        brand: { $ref: "#/components/schemas/Brand" }
        categoryId: { $ref: "#/components/schemas/CategoryId" }
        unit: { $ref: "#/components/schemas/Unit" }
        netQuantity: { $ref: "#/components/schemas/NetQuantity" }
        visibility: { $ref: "#/components/schemas/Visibility" }
        photoKey:
          { type: string, nullable: true, pattern: "^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$" }
        updatedAt: { $ref: "#/components/schemas/Timestamp" }
    Product:
      type: object
      additionalProperties: false
      required:
        [
          id,
          barcode,
          name,
          brand,
          categoryId,
          unit,
          netQuantity,
          photoKey,
          visibility,
          lowestPriceCents,
          isImported,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        barcode: { type: string, nullable: true }
        name: { type: string }
        brand: { type: string, nullable: true }
        categoryId: { $ref: "#/components/schemas/CategoryId" }
        unit: { $ref: "#/components/schemas/Unit" }
        netQuantity: { type: number }
        photoKey: { type: string, nullable: true }
        visibility: { $ref: "#/components/schemas/Visibility" }
        lowestPriceCents:
          description: The lowest current price in Italy. Private prices count only for a personal product.
          type: integer
          nullable: true
        isImported: { type: boolean, description: "From Open Food Facts, which must be credited" }
    ProductList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Product" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    EditRights:
      type: object
      required: [editableFields]
      properties:
        editableFields:
          type: array
          items:
            {
              type: string,
              enum: [barcode, name, brand, categoryId, unit, netQuantity, photoKey, visibility],
            }
    BarcodeReference:
      type: object
      additionalProperties: false
      required: [barcode, name, brand, categoryId, unit, netQuantity, photoKey]
      properties:
        barcode: { type: string }
        name: { type: string }
        brand: { type: string, nullable: true }
        categoryId: { $ref: "#/components/schemas/CategoryId" }
        unit: { type: string, nullable: true }
        netQuantity: { type: number, nullable: true }
        photoKey: { type: string, nullable: true }
    SearchResult:
      type: object
      required: [items, nextCursor, correctedQuery, references]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Product" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
        correctedQuery:
          {
            type: string,
            nullable: true,
            description: The text that was searched when `q` matched nothing,
          }
        references:
          description: Matching barcodes that are not products yet; only on a first page with few items
          type: array
          items: { $ref: "#/components/schemas/BarcodeReference" }

    StoreInput:
      type: object
      required: [id, chain, name, addressText, lat, lng]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        chain: { $ref: "#/components/schemas/Chain" }
        name: { $ref: "#/components/schemas/StoreName" }
        addressText: { $ref: "#/components/schemas/AddressText" }
        lat: { type: number, minimum: -90, maximum: 90 }
        lng: { type: number, minimum: -180, maximum: 180 }
        isDistinctStore:
          { type: boolean, description: Confirms a store within 50 m of one of another chain }
    Store:
      type: object
      additionalProperties: false
      required: [id, chain, name, addressText, lat, lng]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        chain: { type: string }
        name: { type: string }
        addressText:
          { type: string, description: "`street number, town`; either part or both may be missing" }
        lat: { type: number }
        lng: { type: number }
        distanceMeters: { type: integer, description: Present when the request has a position }
    StoreList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Store" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    ChainList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { type: string } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    MapMarker:
      description: One store, or the stores of one grid cell when `storeCount` is above 1
      type: object
      required: [id, lat, lng, storeCount]
      properties:
        id: { type: string, description: The store id of a single store }
        lat: { type: number }
        lng: { type: number }
        storeCount: { type: integer }
        store:
          description: On a single store without `productId`
          allOf: [{ $ref: "#/components/schemas/Store" }]
        price:
          description: With `productId`, the store's current price or the lowest of the cell
          allOf: [{ $ref: "#/components/schemas/Price" }]
        bounds:
          description: On a group, the box around its stores
          type: object
          required: [south, west, north, east]
          properties:
            south: { type: number }
            west: { type: number }
            north: { type: number }
            east: { type: number }
    MapMarkers:
      type: object
      required: [markers, storeCount]
      properties:
        markers: { type: array, maxItems: 150, items: { $ref: "#/components/schemas/MapMarker" } }
        storeCount: { type: integer }

    PriceInput:
      type: object
      required: [localId, productId, storeId, priceCents]
      properties:
        localId: { $ref: "#/components/schemas/ClientId" }
        productId: { $ref: "#/components/schemas/Id" }
        storeId: { $ref: "#/components/schemas/Id" }
        priceCents: { $ref: "#/components/schemas/PriceCents" }
        isPromo: { type: boolean, default: false }
        observedAt: { $ref: "#/components/schemas/Timestamp" }
    Price:
      type: object
      additionalProperties: false
      required: [id, productId, store, priceCents, isPromo, observedOn, reporterNickname, localId]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        productId: { $ref: "#/components/schemas/Id" }
        store: { $ref: "#/components/schemas/Store" }
        priceCents: { type: integer }
        isPromo: { type: boolean }
        observedOn: { $ref: "#/components/schemas/Day" }
        reporterNickname: { type: string, nullable: true, description: Null for a deleted account }
        localId:
          { type: string, nullable: true, description: Set only in HTTP responses to the author }
    PriceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Price" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    OwnPrice:
      type: object
      required: [price, product, observedAt, status]
      properties:
        price: { $ref: "#/components/schemas/Price" }
        product: { $ref: "#/components/schemas/Product" }
        observedAt: { type: string, format: date-time }
        status: { type: string, enum: [active, flagged] }
    OwnPriceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/OwnPrice" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    PriceSummary:
      type: object
      required: [storeCount, minCents, maxCents, medianCents, boundaryPrices]
      properties:
        storeCount: { type: integer, description: Stores with a current price }
        minCents: { $ref: "#/components/schemas/OptionalCents" }
        maxCents: { $ref: "#/components/schemas/OptionalCents" }
        medianCents:
          { type: integer, nullable: true, description: Of every active report of the last 90 days }
        boundaryPrices:
          description: The two lowest and two highest current prices, enough to preview a new price at any store
          type: array
          maxItems: 4
          items:
            type: object
            additionalProperties: false
            required: [storeId, priceCents]
            properties:
              storeId: { $ref: "#/components/schemas/Id" }
              priceCents: { type: integer }
        latestPrice:
          description: The most recent current price; absent when `storeCount` is 0
          allOf: [{ $ref: "#/components/schemas/Price" }]
        cheapestPrice:
          description: The lowest current price that is not a promo older than 14 days; the nearest on a tie
          allOf: [{ $ref: "#/components/schemas/Price" }]
    PriceReport:
      type: object
      required:
        [reportCount, storeCount, minCents, maxCents, averageCents, medianCents, dailyMedians]
      properties:
        reportCount: { type: integer }
        storeCount: { type: integer }
        minCents: { $ref: "#/components/schemas/OptionalCents" }
        maxCents: { $ref: "#/components/schemas/OptionalCents" }
        averageCents: { $ref: "#/components/schemas/OptionalCents" }
        medianCents: { $ref: "#/components/schemas/OptionalCents" }
        dailyMedians:
          description: One entry for each day with a report, oldest first
          type: array
          items:
            type: object
            required: [day, medianCents]
            properties:
              day: { $ref: "#/components/schemas/Day" }
              medianCents: { type: integer }
    AlternativeList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          maxItems: 3
          items:
            type: object
            required: [product, price]
            properties:
              product: { $ref: "#/components/schemas/Product" }
              price: { $ref: "#/components/schemas/Price" }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }

    ShoppingListItem:
      type: object
      required: [product, packCount, isChecked]
      properties:
        product: { $ref: "#/components/schemas/Product" }
        packCount: { type: integer }
        isChecked: { type: boolean }
    ShoppingList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ShoppingListItem" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
    ItemPrice:
      type: object
      required: [productId, priceCents]
      properties:
        productId: { $ref: "#/components/schemas/Id" }
        priceCents: { type: integer, description: Of one pack }
    StoreTotal:
      type: object
      required: [store, totalCents, pricedItemCount, estimatedItemCount]
      properties:
        store: { $ref: "#/components/schemas/Store" }
        totalCents: { type: integer }
        pricedItemCount: { type: integer }
        estimatedItemCount: { type: integer }
    ListComparison:
      type: object
      required: [stores, cheapestPrices, unpricedProductIds, bestSplit]
      properties:
        stores:
          description: Every ranked store, lowest total first
          type: array
          items: { $ref: "#/components/schemas/StoreTotal" }
        cheapestPrices:
          description: The lowest price in the radius of each compared item
          type: array
          items:
            allOf:
              - $ref: "#/components/schemas/ItemPrice"
              - {
                  type: object,
                  required: [store],
                  properties: { store: { $ref: "#/components/schemas/Store" } },
                }
        unpricedProductIds: { type: array, items: { $ref: "#/components/schemas/Id" } }
        bestSplit:
          type: object
          nullable: true
          required: [totalCents, savingCents, isSavingApproximate, baskets]
          properties:
            totalCents: { type: integer }
            savingCents: { type: integer }
            isSavingApproximate: { type: boolean }
            baskets:
              description: What to buy at each of the two stores, the one with more items first
              type: array
              items:
                type: object
                required: [store, totalCents, items]
                properties:
                  store: { $ref: "#/components/schemas/Store" }
                  totalCents: { type: integer }
                  items: { type: array, items: { $ref: "#/components/schemas/ItemPrice" } }

    FlagInput:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: "#/components/schemas/TargetType" }
        targetId: { $ref: "#/components/schemas/Id" }
        reason: { $ref: "#/components/schemas/FlagReason" }
        note: { $ref: "#/components/schemas/FlagNote" }
    Flag:
      allOf:
        - $ref: "#/components/schemas/FlagInput"
        - type: object
          required: [id, state]
          properties:
            id: { $ref: "#/components/schemas/Id" }
            state: { type: string, enum: [open, resolved] }
    ModerationItem:
      description: A price target has `price`, `product` and `medianCents`; the others have `product` or `store`
      type: object
      required: [id, targetType, targetId, targetStatus, flagCount, reasons, notes, flaggedOn]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        targetType: { $ref: "#/components/schemas/TargetType" }
        targetId: { $ref: "#/components/schemas/Id" }
        targetStatus: { type: string, enum: [active, flagged, hidden, superseded] }
        flagCount: { type: integer }
        reasons:
          type: array
          items:
            type: object
            required: [reason, flagCount]
            properties:
              reason: { $ref: "#/components/schemas/FlagReason" }
              flagCount: { type: integer }
        notes:
          { type: array, maxItems: 5, description: The most recent ones, items: { type: string } }
        flaggedOn: { $ref: "#/components/schemas/Day" }
        price: { $ref: "#/components/schemas/Price" }
        product: { $ref: "#/components/schemas/Product" }
        store: { $ref: "#/components/schemas/Store" }
        medianCents: { $ref: "#/components/schemas/OptionalCents" }
        lastAction:
          type: object
          required: [action, moderatorNickname, createdAt]
          properties:
            action: { type: string, enum: [hide, restore, merge] }
            moderatorNickname: { type: string, nullable: true }
            createdAt: { type: string, format: date-time }
    ModerationQueue:
      type: object
      required: [items, nextCursor, openCount]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ModerationItem" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
        openCount: { type: integer, description: Targets that wait for a decision }
    MergeCandidates:
      type: object
      required: [products, stores]
      properties:
        products: { type: array, items: { $ref: "#/components/schemas/Product" } }
        stores: { type: array, items: { $ref: "#/components/schemas/Store" } }

    LiveClientMessage:
      description: |
        A JSON text frame to the WebSocket at `/live`. Messages are handled in order. `authenticate`
        is optional and precedes `subscribe`. The topics are `product:{id}`, `stores` and `account`.
        `ping` is answered with `pong`.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [authenticate, subscribe, unsubscribe, ping] }
        token: { type: string }
        topic: { type: string }
    LiveServerMessage:
      description: |
        A JSON text frame from `/live`. `product:{id}` carries `price.created`, `price.removed` and
        `product.changed`; `stores` carries `store.changed`; `account` carries `account.changed`.
        Events are not replayed, so a client refetches after each reconnection. Close code 4401 means
        that the session has ended.
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum:
            [
              subscribed,
              error,
              pong,
              price.created,
              price.removed,
              product.changed,
              store.changed,
              account.changed,
            ]
        topic: { type: string }
        code: { $ref: "#/components/schemas/ErrorCode" }
        price: { $ref: "#/components/schemas/Price" }
        priceId: { $ref: "#/components/schemas/Id" }
        storeId: { $ref: "#/components/schemas/Id" }
        resource:
          description: What `account.changed` is about
          type: string
          enum: [profile, devices, favourites, products, shoppingList]
