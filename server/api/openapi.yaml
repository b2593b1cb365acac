openapi: '3.1.0'
info:
  title: Sunwright API
  version: '1.0.0'
  description: |
    The contract between the app and its server. Decimals are strings.
    Row schemas use readOnly for server-owned fields, and four extensions:
    x-references names the table of the row that an ID must identify;
    x-immutable marks a field that only an insert may set;
    x-computed-default marks a field that the server fills in when an insert omits it;
    x-natural-key lists the fields that identify a row. Its ID is the UUIDv5, in the URL
    namespace, of their values joined by ":", and inserting an existing row updates it.
    A field that some role cannot read is absent from its schema's required list.
security: [{ bearerAuth: [] }]
paths:
  /healthz:
    get:
      operationId: checkHealth
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: The server is healthy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /companies:
    post:
      operationId: setUpCompany
      summary: Create a company and its admin
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanySetupRequest' }
      responses:
        '201':
          description: A session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Start a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: A session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotate a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: A session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset-request:
    post:
      operationId: requestReset
      summary: Mail a password reset code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResetRequest' }
      responses:
        '204': { description: Returned whether or not the account exists. }
        default: { $ref: '#/components/responses/Error' }
  /auth/reset-confirm:
    post:
      operationId: confirmReset
      summary: Set a password with a reset or invite code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResetConfirmRequest' }
      responses:
        '200':
          description: A session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /users/invite:
    post:
      operationId: inviteUser
      summary: 'Invite a user, or resend a pending invite'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteRequest' }
      responses:
        '201':
          description: The user row.
          content:
            application/json: { schema: { $ref: '#/components/schemas/User' } }
        default: { $ref: '#/components/responses/Error' }
  '/users/{id}/activity':
    get:
      operationId: getUserActivity
      summary: "Read a user's last sync (admin only)"
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The activity.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserActivity' }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    get:
      operationId: pullChanges
      summary: Read the rows changed after a cursor
      parameters:
        - name: since
          in: query
          schema: { $ref: '#/components/schemas/Timestamp' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 5000 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: pushChanges
      summary: Apply queued changes
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: The results.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Error' }
  /live:
    get:
      operationId: openLiveSocket
      summary: 'Open the WebSocket. The first client message is {access_token}'
      security: []
      responses:
        '101': { description: Each server message is a LiveMessage. }
        default: { $ref: '#/components/responses/Error' }
  /photos:
    post:
      operationId: uploadPhoto
      summary: Upload a JPEG or PNG of at most 10 MB and 25 megapixels
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [owner_type, owner_id, file]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                owner_type: { $ref: '#/components/schemas/PhotoOwnerType' }
                owner_id: { $ref: '#/components/schemas/Id' }
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored object.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoUploadResponse' }
        default: { $ref: '#/components/responses/Error' }
  '/photos/{key}':
    get:
      operationId: getPhoto
      summary: Download a photo
      parameters:
        - name: key
          in: path
          required: true
          schema: { type: string }
        - name: size
          in: query
          schema: { $ref: '#/components/schemas/PhotoSize' }
      responses:
        '200':
          description: The image.
          content:
            image/jpeg: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
  '/invoices/{id}/pdf':
    get:
      operationId: getInvoicePdf
      summary: Render an invoice
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The document.
          content:
            application/pdf: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
  '/credit-notes/{id}/pdf':
    get:
      operationId: getCreditNotePdf
      summary: Render a credit note
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The document.
          content:
            application/pdf: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
  '/quotes/{id}/pdf':
    get:
      operationId: getQuotePdf
      summary: Render a quote
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The document.
          content:
            application/pdf: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
  '/purchase-orders/{id}/pdf':
    get:
      operationId: getPurchaseOrderPdf
      summary: Render a purchase order
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The document.
          content:
            application/pdf: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
  '/projects/{id}/handover':
    get:
      operationId: getHandoverPdf
      summary: "Render a project's handover pack"
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The document.
          content:
            application/pdf: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Error' }
  /audit-logs:
    get:
      operationId: listAuditLogs
      summary: 'Read the audit log (admin only)'
      parameters:
        - name: entity
          in: query
          schema: { $ref: '#/components/schemas/TableName' }
        - name: user_id
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - name: action
          in: query
          schema: { $ref: '#/components/schemas/AuditAction' }
        - name: cursor
          in: query
          schema: { type: string }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditLogPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Locale:
      name: locale
      in: query
      schema: { type: string }
      description: "A BCP 47 tag for the document's language and number formats. Defaults to the user's language."
  responses:
    Error:
      description: 'A refusal, with status 400, 401, 403, 404, 409, 413, 429 or 5xx.'
      content:
        application/json: { schema: { $ref: '#/components/schemas/ApiError' } }
  schemas:
    Id:
      description: A lower-case UUID.
      type: string
      format: uuid
      x-go-type: string
    Timestamp:
      description: An RFC 3339 instant.
      type: string
      format: date-time
      pattern: '^(19|2\d)\d\d-'
    LocalDate:
      description: "A calendar day in the company's time zone."
      type: string
      format: date
      pattern: '^(19|2\d)\d\d-\d\d-\d\d$'
      x-go-type: string
    Name:
      description: Trimmed single-line text.
      type: string
      minLength: 1
      maxLength: 200
    Text:
      description: Trimmed free text.
      type: string
      minLength: 1
      maxLength: 10000
    Email:
      description: An email address.
      type: string
      maxLength: 254
      pattern: '^[^\s@<>,;"]+@[^\s@<>,;"]+\.[^\s@<>,;".]+$'
    Phone:
      description: 'A phone number as typed, with at least one digit.'
      type: string
      maxLength: 50
      pattern: '\d'
    Password:
      description: At least 8 characters and at most 72 bytes.
      type: string
      format: password
      minLength: 8
      maxLength: 72
    Currency:
      description: An ISO 4217 code.
      type: string
      pattern: '^[A-Z]{3}$'
    TimeZone:
      description: An IANA time zone name.
      type: string
      minLength: 1
      maxLength: 64
    Signature:
      description: SVG path data with M and L commands only.
      type: string
      maxLength: 100000
      pattern: '^M[ML0-9 ,.-]+$'
    Answer:
      description: 'By checklist kind: "true"; "pass" or "fail"; a photo ID; a decimal; text; or signature path data.'
      type: string
      minLength: 1
      maxLength: 100000
    Latitude:
      description: Decimal degrees from -90 to 90.
      type: string
      pattern: '^-?(90(\.0{1,8})?|[1-8]?\d(\.\d{1,8})?)$'
    Longitude:
      description: Decimal degrees from -180 to 180.
      type: string
      pattern: '^-?(180(\.0{1,8})?|(1[0-7]\d|[1-9]?\d)(\.\d{1,8})?)$'
    Amount:
      description: 'Money, zero or more.'
      type: string
      pattern: '^\d{1,12}(\.\d{1,2})?$'
    PositiveAmount:
      description: 'Money, more than zero.'
      type: string
      pattern: '^([1-9]\d{0,11}(\.\d{1,2})?|0\.([1-9]\d{0,1}|0[1-9]))$'
    SignedAmount:
      description: Money of either sign.
      type: string
      pattern: '^-?\d{1,12}(\.\d{1,2})?$'
    Quantity:
      description: 'A quantity, zero or more.'
      type: string
      pattern: '^\d{1,12}(\.\d{1,3})?$'
    PositiveQuantity:
      description: 'A quantity, more than zero.'
      type: string
      pattern: '^([1-9]\d{0,11}(\.\d{1,3})?|0\.([1-9]\d{0,2}|0[1-9]\d{0,1}|00[1-9]))$'
    Measurement:
      description: A reading of either sign.
      type: string
      pattern: '^-?\d{1,12}(\.\d{1,3})?$'
    UnitCost:
      description: 'Money per unit, zero or more.'
      type: string
      pattern: '^\d{1,12}(\.\d{1,6})?$'
    UnitPrice:
      description: 'Money per unit; negative for a discount.'
      type: string
      pattern: '^-?\d{1,12}(\.\d{1,6})?$'
    Percent:
      description: A percentage from 0 to 100.
      type: string
      pattern: '^(100(\.0{1,3})?|\d{1,2}(\.\d{1,3})?)$'
    SystemSize:
      description: 'kWp, more than 0 and at most 10,000.'
      type: string
      pattern: '^(10000(\.0{1,3})?|[1-9]\d{0,3}(\.\d{1,3})?|0\.([1-9]\d{0,2}|0[1-9]\d?|00[1-9]))$'
    Role:
      type: string
      enum: [admin, project_manager, technician, sales, store, accountant, hr]
    Language: { type: string, enum: [en, es, fr] }
    CustomerType: { type: string, enum: [lead, customer] }
    TicketPriority: { type: string, enum: [low, normal, high] }
    TicketStatus: { type: string, enum: [open, in_progress, resolved, closed] }
    QuoteStatus: { type: string, enum: [draft, sent, won, lost] }
    ProjectStatus:
      type: string
      enum: [planned, active, on_hold, completed, cancelled]
    Stage:
      type: string
      enum:
        - survey
        - design
        - permit
        - procurement
        - installation
        - inspection
        - commissioning
    TaskStatus:
      type: string
      enum: [todo, in_progress, paused, done, cancelled]
    ChecklistKind:
      type: string
      enum: [check, pass_fail, photo, number, text, signature]
    Topology: { type: string, enum: [string, optimiser, microinverter] }
    PhotoOwnerType: { type: string, enum: [task, ticket, project] }
    ItemCategory:
      type: string
      enum: [panel, inverter, battery, mounting, cable, other]
    MovementType:
      type: string
      enum: [receive, issue, return, adjust, revalue, correction]
    Direction: { type: string, enum: [up, down] }
    PurchaseOrderStatus:
      type: string
      enum: [draft, sent, part_received, received, cancelled]
    InvoiceStatus:
      type: string
      enum: [draft, issued, part_paid, paid, void]
    PaymentMethod: { type: string, enum: [cash, bank, card, other] }
    AttendanceStatus: { type: string, enum: [present, absent, leave] }
    LeaveStatus: { type: string, enum: [pending, approved, rejected] }
    NotificationKind:
      type: string
      enum:
        - task_assigned
        - task_rescheduled
        - task_cancelled
        - stage_finished
        - all_tasks_done
        - budget_exceeded
        - string_test_failed
        - inspection_failed
        - item_low
        - quote_won
        - milestone_drafted
        - ticket_assigned
        - ticket_commented
        - leave_requested
        - leave_decided
        - leave_affects_tasks
    AuditAction:
      type: string
      enum: [insert, update, delete, override, lock_books]
    Operation: { type: string, enum: [insert, update, delete] }
    ChangeStatus: { type: string, enum: [accepted, rejected] }
    ConflictWinner: { type: string, enum: [client, server] }
    Access: { type: string, enum: [none, some, all] }
    TableName:
      type: string
      enum:
        - companies
        - users
        - customers
        - tickets
        - ticket_comments
        - quotes
        - projects
        - project_templates
        - tasks
        - time_entries
        - check_ins
        - task_notes
        - checklist_items
        - equipment
        - string_tests
        - photos
        - items
        - stock_movements
        - purchase_orders
        - project_materials
        - material_usages
        - receipt_corrections
        - invoices
        - payments
        - expenses
        - credit_notes
        - refunds
        - milestones
        - employees
        - attendance
        - leave_requests
        - notifications
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - unauthorized
        - forbidden
        - not_found
        - payload_too_large
        - rate_limited
        - internal_error
        - unavailable
        - invalid_credentials
        - invalid_code
        - account_deactivated
        - email_taken
        - last_admin
        - currency_locked
        - invoice_number_lowered
        - future_date
        - invalid_transition
        - invalid_assignee
        - not_editable
        - total_changed
        - customer_in_use
        - project_in_use
        - task_in_use
        - item_in_use
        - employee_in_use
        - open_tasks
        - time_overlap
        - checklist_incomplete
        - duplicate_serial
        - invalid_image
        - insufficient_stock
        - duplicate_sku
        - item_not_stocked
        - return_exceeds_issued
        - receipt_exceeds_order
        - order_not_open
        - negative_total
        - invoice_not_open
        - invoice_has_payments
        - invoice_has_credit_notes
        - duplicate_invoice_number
        - payment_exceeds_balance
        - payment_refunded
        - credit_exceeds_invoice
        - refund_exceeds_overpayment
        - books_locked
        - quote_not_won
        - quote_already_converted
        - schedule_exceeds_total
        - milestone_invoiced
        - leave_overlap
        - leave_too_long
        - own_leave_decision
        - user_already_linked
    PhotoSize: { type: string, enum: [thumbnail] }
    ApiError:
      description: A refused request.
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        field: { type: string }
    NewCompany:
      description: The company of a setup request.
      type: object
      additionalProperties: false
      required: [name, currency, tax_rate]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        currency: { $ref: '#/components/schemas/Currency' }
        tax_rate: { $ref: '#/components/schemas/Percent' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
    NewAdmin:
      description: The first user of a setup request.
      type: object
      additionalProperties: false
      required: [name, email, password]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        language: { $ref: '#/components/schemas/Language' }
    CompanySetupRequest:
      description: A new company and its admin.
      type: object
      additionalProperties: false
      required: [company, user]
      properties:
        company: { $ref: '#/components/schemas/NewCompany' }
        user: { $ref: '#/components/schemas/NewAdmin' }
    SignInRequest:
      description: Credentials.
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string, format: password }
    RefreshTokenRequest:
      description: A refresh token.
      type: object
      additionalProperties: false
      required: [refresh_token]
      properties: { refresh_token: { type: string } }
    ResetRequest:
      description: The address that receives a reset code.
      type: object
      additionalProperties: false
      required: [email]
      properties: { email: { $ref: '#/components/schemas/Email' } }
    ResetConfirmRequest:
      description: A reset or invite code and the new password.
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { $ref: '#/components/schemas/Name' }
        password: { $ref: '#/components/schemas/Password' }
    InviteRequest:
      description: A user to invite.
      type: object
      additionalProperties: false
      required: [name, email, role]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/Role' }
        employee_id:
          $ref: '#/components/schemas/Id'
          description: An existing employee to link to the user.
        server_address:
          $ref: '#/components/schemas/Name'
          description: The address that the mail tells the user to connect to.
    Session:
      description: Tokens and the signed-in user.
      type: object
      additionalProperties: false
      required: [access_token, refresh_token, user, company]
      properties:
        access_token: { type: string }
        refresh_token: { type: string }
        user:
          allOf: [{ $ref: '#/components/schemas/User' }]
          x-go-type: json.RawMessage
        company:
          allOf: [{ $ref: '#/components/schemas/Company' }]
          x-go-type: json.RawMessage
    Health:
      description: Tells a Sunwright server from anything else that answers at an address.
      type: object
      additionalProperties: false
      required: [service]
      properties:
        service: { type: string, pattern: '^sunwright$' }

    UserActivity:
      description: "When a user's device last contacted the server."
      type: object
      additionalProperties: false
      required: [user_id]
      properties:
        user_id: { $ref: '#/components/schemas/Id' }
        last_synced_at: { $ref: '#/components/schemas/Timestamp' }
    PendingChange:
      description: One queued edit.
      type: object
      additionalProperties: false
      required: [id, table, op, row, queued_at]
      properties:
        id:
          type: string
          description: 'Unique per change, at most 64 characters. A replay returns the stored result.'
        table: { $ref: '#/components/schemas/TableName' }
        op: { $ref: '#/components/schemas/Operation' }
        row:
          type: object
          additionalProperties: true
          description: 'The row ID and, for an update, only the changed fields.'
        queued_at: { $ref: '#/components/schemas/Timestamp' }
        base_values:
          type: object
          additionalProperties: true
          description: The values of the changed fields before the edit.
          x-go-type-skip-optional-pointer: true
        base_cursor:
          $ref: '#/components/schemas/Timestamp'
          description: The cursor that the device held at the edit.
        device_time_fields:
          type: array
          items: { type: string }
          description: "Timestamp fields read from the device's clock. They become the change's time."
          x-go-type-skip-optional-pointer: true
    PushRequest:
      description: Changes to apply in order.
      type: object
      additionalProperties: false
      required: [changes]
      properties:
        sent_at:
          $ref: '#/components/schemas/Timestamp'
          description: "The device's clock at sending, which cancels its error."
        changes:
          type: array
          items: { $ref: '#/components/schemas/PendingChange' }
          maxItems: 500
          x-go-type: '[]json.RawMessage'
    Conflict:
      description: 'Fields that were changed in two places. If any lost, only those are listed.'
      type: object
      additionalProperties: false
      required: [winner, fields]
      properties:
        winner: { $ref: '#/components/schemas/ConflictWinner' }
        fields: { type: array, items: { type: string } }
    ChangeResult:
      description: The outcome of one change.
      type: object
      additionalProperties: false
      required: [id, status]
      properties:
        id: { type: string }
        status: { $ref: '#/components/schemas/ChangeStatus' }
        code: { $ref: '#/components/schemas/ErrorCode' }
        reason: { type: string }
        field: { type: string }
        conflict: { $ref: '#/components/schemas/Conflict' }
        merged:
          type: boolean
          description: 'Another user changed the row after base_cursor, and no field conflicted.'
    PushResponse:
      description: 'One result per change, in order.'
      type: object
      additionalProperties: false
      required: [results]
      properties:
        results:
          type: array
          items: { $ref: '#/components/schemas/ChangeResult' }
    TablePermission:
      description: What a role may do with a table.
      type: object
      additionalProperties: false
      required: [read, insert, update, delete, hidden_fields, field_updates]
      properties:
        read: { $ref: '#/components/schemas/Access' }
        insert: { $ref: '#/components/schemas/Access' }
        update:
          $ref: '#/components/schemas/Access'
          description: '"all" only if every field of every row may be updated.'
        delete: { $ref: '#/components/schemas/Access' }
        hidden_fields: { type: array, items: { type: string } }
        field_updates:
          type: object
          additionalProperties: { $ref: '#/components/schemas/Access' }
          description: Access to the fields that the role may update by name.
    PullResponse:
      description: One page of changes.
      type: object
      additionalProperties: false
      required: [rows, removed, cursor, has_more, scope_key]
      properties:
        rows:
          type: object
          additionalProperties:
            type: array
            items: { type: object, additionalProperties: true }
          description: 'Rows by table name; SyncedRows gives their types.'
        removed:
          type: object
          additionalProperties:
            type: array
            items: { $ref: '#/components/schemas/Id' }
        removed_partitions:
          type: object
          additionalProperties: { $ref: '#/components/schemas/Id' }
          description: 'For a removed task or row of a partitioned table, its project ID, or the ticket ID of a ticket photo.'
        cursor: { type: string }
        has_more: { type: boolean }
        scope_key:
          type: string
          description: 'When it changes, the device discards its replica and pulls from the start.'
        permissions:
          type: object
          additionalProperties:
            $ref: '#/components/schemas/TablePermission'
          description: By table name. Sent when since is absent.
        entry_count:
          type: integer
          description: The entries that a complete pull pages through. Sent when since is absent.
    LiveMessage:
      description: Tells a device to pull.
      type: object
      additionalProperties: false
      required: [table, id, updated_at]
      properties:
        table: { $ref: '#/components/schemas/TableName' }
        id: { $ref: '#/components/schemas/Id' }
        updated_at: { $ref: '#/components/schemas/Timestamp' }
    AuditLog:
      description: 'One audited action. It holds field names, never values.'
      type: object
      additionalProperties: false
      required: [id, entity, entity_id, action, user_id, at, fields]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        entity: { $ref: '#/components/schemas/TableName' }
        entity_id: { $ref: '#/components/schemas/Id' }
        action: { $ref: '#/components/schemas/AuditAction' }
        user_id: { $ref: '#/components/schemas/Id' }
        at: { $ref: '#/components/schemas/Timestamp' }
        fields: { type: array, items: { type: string } }
    AuditLogPage:
      description: 'Audit rows, newest first.'
      type: object
      additionalProperties: false
      required: [rows]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/AuditLog' } }
        next_cursor: { type: string }
    PhotoUploadResponse:
      description: A stored photo.
      type: object
      additionalProperties: false
      required: [object_key]
      properties: { object_key: { type: string } }
    SalesLine:
      description: A line of a quote or an invoice.
      type: object
      additionalProperties: false
      required: [desc, qty, price]
      properties:
        desc: { $ref: '#/components/schemas/Text' }
        qty: { $ref: '#/components/schemas/PositiveQuantity' }
        price: { $ref: '#/components/schemas/UnitPrice' }
        item_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: items
    OrderLine:
      description: A line of a purchase order.
      type: object
      additionalProperties: false
      required: [item_id, qty, unit_cost, received_qty]
      properties:
        item_id: { $ref: '#/components/schemas/Id', x-references: items }
        qty: { $ref: '#/components/schemas/PositiveQuantity' }
        unit_cost: { $ref: '#/components/schemas/UnitCost' }
        received_qty:
          $ref: '#/components/schemas/Quantity'
          default: '0'
          description: 'Kept by the server, which ignores the value sent.'
    Instalment:
      description: "A step of a quote's payment schedule, with either percent or amount."
      type: object
      additionalProperties: false
      required: [label]
      properties:
        label: { $ref: '#/components/schemas/Name' }
        percent:
          anyOf: [{ $ref: '#/components/schemas/Percent' }, { type: 'null' }]
        amount:
          anyOf: [{ $ref: '#/components/schemas/Amount' }, { type: 'null' }]
        stage:
          anyOf: [{ $ref: '#/components/schemas/Stage' }, { type: 'null' }]
    TemplateChecklistItem:
      description: A checklist step in a template.
      type: object
      additionalProperties: false
      required: [label, kind, required]
      properties:
        label: { $ref: '#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/ChecklistKind' }
        required: { type: boolean, default: false }
        unit:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
        min_value:
          anyOf:
            - $ref: '#/components/schemas/Measurement'
            - type: 'null'
        max_value:
          anyOf:
            - $ref: '#/components/schemas/Measurement'
            - type: 'null'
    TemplateTask:
      description: A task in a template.
      type: object
      additionalProperties: false
      required: [title, stage, due_offset_days, checklist]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        stage: { $ref: '#/components/schemas/Stage' }
        due_offset_days: { type: integer, minimum: 0, maximum: 3650 }
        checklist:
          type: array
          items: { $ref: '#/components/schemas/TemplateChecklistItem' }
          maxItems: 100
          default: []
    StageCount:
      description: 'The done and total tasks of a stage, without cancelled and service tasks.'
      type: object
      additionalProperties: false
      required: [done, total]
      properties: { done: { type: integer }, total: { type: integer } }
    StageCounts:
      description: Task counts by stage. A stage with no tasks may be absent.
      type: object
      additionalProperties: { $ref: '#/components/schemas/StageCount' }
    NotificationParameters:
      description: "The values that a notification's text names. Never money."
      type: object
      additionalProperties: { type: string }
    Company:
      description: A business. Its row ID is the company ID of all its other rows.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - name
        - currency
        - tax_rate
        - time_zone
        - address
        - tax_id
        - payment_instructions
        - payment_terms_days
        - books_locked_through
        - next_invoice_number
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        name: { $ref: '#/components/schemas/Name' }
        currency: { $ref: '#/components/schemas/Currency' }
        tax_rate: { $ref: '#/components/schemas/Percent' }
        time_zone: { $ref: '#/components/schemas/TimeZone', default: UTC }
        address:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        tax_id:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
        payment_instructions:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        payment_terms_days:
          type: integer
          minimum: 0
          maximum: 365
          default: 14
        labour_rate: { $ref: '#/components/schemas/UnitCost', default: '0' }
        books_locked_through:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        next_invoice_number:
          type: integer
          minimum: 1
          maximum: 999999999
          default: 1
    User:
      description: A person who signs in to a company.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - name
        - email
        - role
        - active
        - invite_pending
        - language
        - digest_enabled
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        name: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email', readOnly: true }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean, default: true }
        invite_pending: { type: boolean, readOnly: true, default: false }
        language:
          anyOf: [{ $ref: '#/components/schemas/Language' }, { type: 'null' }]
        digest_enabled: { type: boolean, default: true }
    Customer:
      description: 'A lead or a customer, with one site.'
      type: object
      additionalProperties: false
      required:
        [id, created_at, updated_at, name, phone, site_address, roof_type]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        type: { $ref: '#/components/schemas/CustomerType', default: lead }
        name: { $ref: '#/components/schemas/Name' }
        phone:
          anyOf: [{ $ref: '#/components/schemas/Phone' }, { type: 'null' }]
        email:
          anyOf: [{ $ref: '#/components/schemas/Email' }, { type: 'null' }]
        site_address:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        billing_address:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        roof_type:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
        monthly_kwh:
          anyOf: [{ $ref: '#/components/schemas/Quantity' }, { type: 'null' }]
        created_by:
          $ref: '#/components/schemas/Id'
          x-references: users
          readOnly: true
        archived_at:
          anyOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
    Ticket:
      description: "A customer's support request."
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - customer_id
        - project_id
        - subject
        - description
        - priority
        - status
        - assignee_id
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        customer_id:
          $ref: '#/components/schemas/Id'
          x-references: customers
          x-immutable: true
        project_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: projects
        subject: { $ref: '#/components/schemas/Name' }
        description:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        priority:
          $ref: '#/components/schemas/TicketPriority'
          default: normal
        status: { $ref: '#/components/schemas/TicketStatus', default: open }
        assignee_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: users
    TicketComment:
      description: A comment on a ticket.
      type: object
      additionalProperties: false
      required: [id, created_at, updated_at, ticket_id, author_id, body]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        ticket_id:
          $ref: '#/components/schemas/Id'
          x-references: tickets
          x-immutable: true
        author_id:
          $ref: '#/components/schemas/Id'
          x-references: users
          readOnly: true
        body: { $ref: '#/components/schemas/Text' }
    Quote:
      description: A priced offer. A quote with a project_id is a variation of that project.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - customer_id
        - project_id
        - number
        - status
        - site_address
        - system_kwp
        - panel_count
        - inverter_model
        - lines
        - tax_rate
        - subtotal
        - tax
        - total
        - specific_yield
        - price_per_kwh
        - payment_schedule
        - valid_until
        - follow_up_date
        - owner_id
        - lost_reason
        - signer_name
        - signature
        - decided_at
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        customer_id:
          $ref: '#/components/schemas/Id'
          x-references: customers
          x-immutable: true
        project_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: projects
          x-immutable: true
        number:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
          readOnly: true
        status: { $ref: '#/components/schemas/QuoteStatus', default: draft }
        site_address:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        system_kwp:
          anyOf:
            - $ref: '#/components/schemas/SystemSize'
            - type: 'null'
        panel_count:
          anyOf:
            - type: integer
              minimum: 0
              maximum: 1000000
            - type: 'null'
        inverter_model:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
        lines:
          type: array
          items: { $ref: '#/components/schemas/SalesLine' }
          minItems: 1
          maxItems: 200
        tax_rate:
          $ref: '#/components/schemas/Percent'
          x-computed-default: true
        subtotal:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        tax:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        total:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        specific_yield:
          anyOf: [{ $ref: '#/components/schemas/Quantity' }, { type: 'null' }]
        price_per_kwh:
          anyOf: [{ $ref: '#/components/schemas/UnitCost' }, { type: 'null' }]
        payment_schedule:
          type: array
          items: { $ref: '#/components/schemas/Instalment' }
          maxItems: 20
          default: []
        valid_until:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        follow_up_date:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        owner_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: users
        lost_reason:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        signer_name:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
        signature:
          anyOf: [{ $ref: '#/components/schemas/Signature' }, { type: 'null' }]
        decided_at:
          anyOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
          readOnly: true
    Project:
      description: 'One installation, from survey to commissioning.'
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - customer_id
        - name
        - site_address
        - system_kwp
        - panel_count
        - inverter_model
        - manager_id
        - start_date
        - target_date
        - status
        - quote_id
        - override_reason
        - completed_at
        - progress_pct
        - stage
        - stage_counts
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        customer_id:
          $ref: '#/components/schemas/Id'
          x-references: customers
        name: { $ref: '#/components/schemas/Name', x-computed-default: true }
        site_address:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        system_kwp: { $ref: '#/components/schemas/SystemSize' }
        panel_count:
          anyOf:
            - type: integer
              minimum: 0
              maximum: 1000000
            - type: 'null'
        inverter_model:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
        budget:
          anyOf: [{ $ref: '#/components/schemas/Amount' }, { type: 'null' }]
        manager_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: users
        start_date:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        target_date:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        status:
          $ref: '#/components/schemas/ProjectStatus'
          default: planned
        quote_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: quotes
          x-immutable: true
        override_reason:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        contract_value:
          anyOf:
            - $ref: '#/components/schemas/SignedAmount'
            - type: 'null'
          readOnly: true
        completed_at:
          anyOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
          readOnly: true
        progress_pct:
          type: integer
          minimum: 0
          maximum: 100
          readOnly: true
          default: 0
        stage:
          $ref: '#/components/schemas/Stage'
          readOnly: true
          default: survey
        stage_counts:
          $ref: '#/components/schemas/StageCounts'
          readOnly: true
          default: {}
        material_cost:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        labour_cost:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
    ProjectTemplate:
      description: A reusable task list for new projects.
      type: object
      additionalProperties: false
      required: [id, created_at, updated_at, name, tasks]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        name: { $ref: '#/components/schemas/Name' }
        tasks:
          type: array
          items: { $ref: '#/components/schemas/TemplateTask' }
          maxItems: 200
          default: []
    Task:
      description: A unit of work in a project. A task with a ticket_id is a service task.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - project_id
        - stage
        - title
        - assignee_id
        - crew_ids
        - due_date
        - site
        - instructions
        - ticket_id
        - status
        - started_at
        - completed_at
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        project_id:
          $ref: '#/components/schemas/Id'
          x-references: projects
          x-immutable: true
        stage: { $ref: '#/components/schemas/Stage' }
        title: { $ref: '#/components/schemas/Name' }
        assignee_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: users
        crew_ids:
          type: array
          items: { $ref: '#/components/schemas/Id', x-references: users }
          maxItems: 50
          default: []
        due_date:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        site:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        instructions:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        ticket_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: tickets
          x-immutable: true
        status: { $ref: '#/components/schemas/TaskStatus', default: todo }
        started_at:
          anyOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
          readOnly: true
        completed_at:
          anyOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
          readOnly: true
    TimeEntry:
      description: "One user's continuous run of work on a task."
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - task_id
        - project_id
        - user_id
        - started_at
        - ended_at
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        task_id:
          $ref: '#/components/schemas/Id'
          x-references: tasks
          x-immutable: true
        project_id:
          $ref: '#/components/schemas/Id'
          x-references: projects
          readOnly: true
        user_id:
          $ref: '#/components/schemas/Id'
          x-references: users
          x-immutable: true
          x-computed-default: true
        started_at: { $ref: '#/components/schemas/Timestamp' }
        ended_at:
          anyOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
        labour_cost:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
    CheckIn:
      description: "A user's arrival at a task's site."
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - task_id
        - project_id
        - user_id
        - at
        - lat
        - lng
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        task_id:
          $ref: '#/components/schemas/Id'
          x-references: tasks
          x-immutable: true
        project_id:
          $ref: '#/components/schemas/Id'
          x-references: projects
          readOnly: true
        user_id:
          $ref: '#/components/schemas/Id'
          x-references: users
          readOnly: true
        at: { $ref: '#/components/schemas/Timestamp' }
        lat:
          anyOf: [{ $ref: '#/components/schemas/Latitude' }, { type: 'null' }]
        lng:
          anyOf: [{ $ref: '#/components/schemas/Longitude' }, { type: 'null' }]
    TaskNote:
      description: A note written on a task.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - task_id
        - project_id
        - author_id
        - body
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        task_id:
          $ref: '#/components/schemas/Id'
          x-references: tasks
          x-immutable: true
        project_id:
          $ref: '#/components/schemas/Id'
          x-references: projects
          readOnly: true
        author_id:
          $ref: '#/components/schemas/Id'
          x-references: users
          readOnly: true
        body: { $ref: '#/components/schemas/Text' }
    ChecklistItem:
      description: "One step of a task's checklist, with its answer."
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - task_id
        - project_id
        - sort_index
        - label
        - kind
        - required
        - unit
        - min_value
        - max_value
        - answer
        - skip_reason
        - answered_by
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        task_id:
          $ref: '#/components/schemas/Id'
          x-references: tasks
          x-immutable: true
        project_id:
          $ref: '#/components/schemas/Id'
          x-references: projects
          readOnly: true
        sort_index: { type: integer, minimum: 0, maximum: 100000, default: 0 }
        label: { $ref: '#/components/schemas/Name' }
        kind: { $ref: '#/components/schemas/ChecklistKind', default: check }
        required: { type: boolean, default: false }
        unit:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
        min_value:
          anyOf:
            - $ref: '#/components/schemas/Measurement'
            - type: 'null'
        max_value:
          anyOf:
            - $ref: '#/components/schemas/Measurement'
            - type: 'null'
        answer:
          anyOf: [{ $ref: '#/components/schemas/Answer' }, { type: 'null' }]
        skip_reason:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        answered_by:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: users
          readOnly: true
    Equipment:
      description: An installed unit with a serial number.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - project_id
        - item_id
        - serial_number
        - installed_on
        - warranty_end
        - replaced_by_id
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        project_id:
          $ref: '#/components/schemas/Id'
          x-references: projects
          x-immutable: true
        item_id:
          $ref: '#/components/schemas/Id'
          x-references: items
          x-immutable: true
        serial_number: { $ref: '#/components/schemas/Name' }
        installed_on:
          $ref: '#/components/schemas/LocalDate'
          x-computed-default: true
        warranty_end:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
          readOnly: true
        replaced_by_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: equipment
    StringTest:
      description: The electrical test of one string of modules.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - project_id
        - label
        - topology
        - module_count
        - module_voc
        - module_isc
        - temperature_coefficient
        - cell_temperature
        - irradiance
        - measured_voc
        - measured_isc
        - insulation_megohms
        - polarity_correct
        - user_id
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        project_id:
          $ref: '#/components/schemas/Id'
          x-references: projects
          x-immutable: true
        label: { $ref: '#/components/schemas/Name' }
        topology: { $ref: '#/components/schemas/Topology', default: string }
        module_count: { type: integer, minimum: 1, maximum: 1000 }
        module_voc:
          anyOf:
            - $ref: '#/components/schemas/PositiveQuantity'
            - type: 'null'
        module_isc:
          anyOf:
            - $ref: '#/components/schemas/PositiveQuantity'
            - type: 'null'
        temperature_coefficient:
          anyOf:
            - $ref: '#/components/schemas/Measurement'
            - type: 'null'
        cell_temperature:
          anyOf:
            - $ref: '#/components/schemas/Measurement'
            - type: 'null'
        irradiance:
          anyOf: [{ $ref: '#/components/schemas/Quantity' }, { type: 'null' }]
        measured_voc:
          anyOf: [{ $ref: '#/components/schemas/Quantity' }, { type: 'null' }]
        measured_isc:
          anyOf: [{ $ref: '#/components/schemas/Quantity' }, { type: 'null' }]
        insulation_megohms:
          anyOf: [{ $ref: '#/components/schemas/Quantity' }, { type: 'null' }]
        polarity_correct: { type: boolean, default: true }
        user_id:
          $ref: '#/components/schemas/Id'
          x-references: users
          readOnly: true
    Photo:
      description: "A photo of a task, ticket or project. project_id is null for a ticket's photo."
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - owner_type
        - owner_id
        - project_id
        - checklist_item_id
        - user_id
        - taken_at
        - object_key
        - uploaded
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        owner_type:
          $ref: '#/components/schemas/PhotoOwnerType'
          x-immutable: true
        owner_id: { $ref: '#/components/schemas/Id', x-immutable: true }
        project_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: projects
          readOnly: true
        checklist_item_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: checklist_items
          x-immutable: true
        user_id:
          $ref: '#/components/schemas/Id'
          x-references: users
          readOnly: true
        taken_at: { $ref: '#/components/schemas/Timestamp' }
        object_key:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
          readOnly: true
        uploaded: { type: boolean, readOnly: true, default: false }
    Item:
      description: 'A catalog entry: a stocked part, or labour or a fee.'
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - sku
        - name
        - category
        - unit
        - on_hand
        - reorder_level
        - reorder_qty
        - is_stocked
        - supplier
        - warranty_months
        - archived_at
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        sku: { $ref: '#/components/schemas/Name' }
        name: { $ref: '#/components/schemas/Name' }
        category: { $ref: '#/components/schemas/ItemCategory', default: other }
        unit: { $ref: '#/components/schemas/Name', default: pcs }
        unit_cost: { $ref: '#/components/schemas/UnitCost', default: '0' }
        sale_price:
          anyOf: [{ $ref: '#/components/schemas/UnitCost' }, { type: 'null' }]
        on_hand:
          $ref: '#/components/schemas/Quantity'
          readOnly: true
          default: '0'
        reorder_level: { $ref: '#/components/schemas/Quantity', default: '0' }
        reorder_qty: { $ref: '#/components/schemas/Quantity', default: '0' }
        is_stocked: { type: boolean, default: true }
        supplier:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
        warranty_months:
          anyOf:
            - type: integer
              minimum: 0
              maximum: 1200
            - type: 'null'
        archived_at:
          anyOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
    StockMovement:
      description: "An append-only change of an item's quantity or value."
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - item_id
        - type
        - direction
        - qty
        - project_id
        - purchase_order_id
        - note
        - at
        - user_id
        - posted_on
        - is_automatic
        - sequence_number
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        item_id:
          $ref: '#/components/schemas/Id'
          x-references: items
          x-immutable: true
        type: { $ref: '#/components/schemas/MovementType' }
        direction:
          anyOf: [{ $ref: '#/components/schemas/Direction' }, { type: 'null' }]
        qty: { $ref: '#/components/schemas/Quantity' }
        project_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: projects
          x-immutable: true
        purchase_order_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: purchase_orders
          x-immutable: true
        note:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        at: { $ref: '#/components/schemas/Timestamp' }
        unit_cost:
          $ref: '#/components/schemas/UnitCost'
          x-computed-default: true
        value_delta:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        user_id:
          $ref: '#/components/schemas/Id'
          x-references: users
          readOnly: true
        posted_on: { $ref: '#/components/schemas/LocalDate', readOnly: true }
        is_automatic: { type: boolean, readOnly: true, default: false }
        sequence_number: { type: integer, readOnly: true, default: 0 }
    PurchaseOrder:
      description: An order of items from one supplier.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - number
        - supplier
        - status
        - lines
        - expected_date
        - tax_rate
        - tax_amount
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        number:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
          readOnly: true
        supplier: { $ref: '#/components/schemas/Name' }
        status:
          $ref: '#/components/schemas/PurchaseOrderStatus'
          default: draft
        lines:
          type: array
          items: { $ref: '#/components/schemas/OrderLine' }
          minItems: 1
          maxItems: 200
        expected_date:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        tax_rate:
          anyOf: [{ $ref: '#/components/schemas/Percent' }, { type: 'null' }]
        tax_amount:
          anyOf:
            - $ref: '#/components/schemas/SignedAmount'
            - type: 'null'
          readOnly: true
    ProjectMaterial:
      description: "One item's allocation to one project. Its ID is the UUIDv5 of its natural key."
      type: object
      additionalProperties: false
      x-natural-key: [project_id, item_id]
      required:
        - id
        - created_at
        - updated_at
        - project_id
        - item_id
        - allocated_qty
        - issued_qty
        - used_qty
        - automatic_qty
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        project_id:
          $ref: '#/components/schemas/Id'
          x-references: projects
          x-immutable: true
        item_id:
          $ref: '#/components/schemas/Id'
          x-references: items
          x-immutable: true
        allocated_qty: { $ref: '#/components/schemas/Quantity', default: '0' }
        issued_qty:
          $ref: '#/components/schemas/Quantity'
          readOnly: true
          default: '0'
        used_qty:
          $ref: '#/components/schemas/Quantity'
          readOnly: true
          default: '0'
        automatic_qty:
          $ref: '#/components/schemas/Quantity'
          readOnly: true
          default: '0'
    MaterialUsage:
      description: A quantity of an item used on a task.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - task_id
        - project_id
        - item_id
        - qty
        - user_id
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        task_id:
          $ref: '#/components/schemas/Id'
          x-references: tasks
          x-immutable: true
        project_id:
          $ref: '#/components/schemas/Id'
          x-references: projects
          readOnly: true
        item_id:
          $ref: '#/components/schemas/Id'
          x-references: items
          x-immutable: true
        qty: { $ref: '#/components/schemas/PositiveQuantity' }
        user_id:
          $ref: '#/components/schemas/Id'
          x-references: users
          readOnly: true
    ReceiptCorrection:
      description: The right quantity and unit cost of a mistyped receipt.
      type: object
      additionalProperties: false
      required: [id, created_at, updated_at, stock_movement_id, qty, unit_cost]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        stock_movement_id:
          $ref: '#/components/schemas/Id'
          x-references: stock_movements
          x-immutable: true
        qty: { $ref: '#/components/schemas/Quantity' }
        unit_cost: { $ref: '#/components/schemas/UnitCost' }
    Invoice:
      description: A bill to a customer.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - customer_id
        - project_id
        - number
        - opening_number
        - status
        - lines
        - tax_rate
        - issue_date
        - due_date
        - bill_to_name
        - billing_address
        - subtotal
        - tax
        - total
        - paid
        - credited
        - refunded
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        customer_id:
          $ref: '#/components/schemas/Id'
          x-references: customers
        project_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: projects
        number:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
          readOnly: true
        opening_number:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
        status: { $ref: '#/components/schemas/InvoiceStatus', default: draft }
        lines:
          type: array
          items: { $ref: '#/components/schemas/SalesLine' }
          minItems: 1
          maxItems: 200
        tax_rate:
          $ref: '#/components/schemas/Percent'
          x-computed-default: true
        issue_date:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        due_date:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        bill_to_name:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
          readOnly: true
        billing_address:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
          readOnly: true
        subtotal:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        tax:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        total:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        paid:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        credited:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        refunded:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
    Payment:
      description: Money received against an invoice.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - invoice_id
        - amount
        - date
        - method
        - reference
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        invoice_id:
          $ref: '#/components/schemas/Id'
          x-references: invoices
          x-immutable: true
        amount: { $ref: '#/components/schemas/PositiveAmount' }
        date:
          $ref: '#/components/schemas/LocalDate'
          x-computed-default: true
        method: { $ref: '#/components/schemas/PaymentMethod', default: bank }
        reference:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
    Expense:
      description: A cost other than stock. The amount excludes tax_amount.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - project_id
        - category
        - amount
        - tax_amount
        - date
        - note
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        project_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: projects
        category: { $ref: '#/components/schemas/Name' }
        amount: { $ref: '#/components/schemas/PositiveAmount' }
        tax_amount:
          anyOf: [{ $ref: '#/components/schemas/Amount' }, { type: 'null' }]
        date:
          $ref: '#/components/schemas/LocalDate'
          x-computed-default: true
        note:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
    CreditNote:
      description: A dated reduction of an issued invoice.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - invoice_id
        - number
        - date
        - subtotal
        - reason
        - tax
        - total
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        invoice_id:
          $ref: '#/components/schemas/Id'
          x-references: invoices
          x-immutable: true
        number:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
          readOnly: true
        date:
          $ref: '#/components/schemas/LocalDate'
          x-computed-default: true
        subtotal: { $ref: '#/components/schemas/PositiveAmount' }
        reason:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        tax:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
        total:
          $ref: '#/components/schemas/SignedAmount'
          readOnly: true
          default: '0.00'
    Refund:
      description: Money paid back against an invoice. payment_id names a bounced payment.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - invoice_id
        - payment_id
        - amount
        - date
        - method
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        invoice_id:
          $ref: '#/components/schemas/Id'
          x-references: invoices
          x-immutable: true
        payment_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: payments
          x-immutable: true
        amount: { $ref: '#/components/schemas/PositiveAmount' }
        date:
          $ref: '#/components/schemas/LocalDate'
          x-computed-default: true
        method: { $ref: '#/components/schemas/PaymentMethod', default: bank }
    Milestone:
      description: "A part of a project's contract, before tax, that is billed as one invoice."
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - project_id
        - quote_id
        - sort_index
        - label
        - amount
        - stage
        - invoice_id
        - was_drafted
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        project_id:
          $ref: '#/components/schemas/Id'
          x-references: projects
          x-immutable: true
        quote_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: quotes
          readOnly: true
        sort_index: { type: integer, minimum: 0, maximum: 100000, default: 0 }
        label: { $ref: '#/components/schemas/Name' }
        amount: { $ref: '#/components/schemas/Amount' }
        stage:
          anyOf: [{ $ref: '#/components/schemas/Stage' }, { type: 'null' }]
        invoice_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: invoices
        was_drafted:
          description: True once the milestone has had an invoice. The server then drafts no other.
          type: boolean
          readOnly: true
          default: false
    Employee:
      description: 'A member of staff, who may be linked to a user.'
      type: object
      additionalProperties: false
      required: [id, created_at, updated_at, user_id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        user_id:
          anyOf: [{ $ref: '#/components/schemas/Id' }, { type: 'null' }]
          x-references: users
        name: { $ref: '#/components/schemas/Name' }
        position:
          anyOf: [{ $ref: '#/components/schemas/Name' }, { type: 'null' }]
        phone:
          anyOf: [{ $ref: '#/components/schemas/Phone' }, { type: 'null' }]
        join_date:
          anyOf: [{ $ref: '#/components/schemas/LocalDate' }, { type: 'null' }]
        archived_at:
          anyOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
    Attendance:
      description: "One employee's status on one day. Its ID is the UUIDv5 of its natural key."
      type: object
      additionalProperties: false
      x-natural-key: [employee_id, date]
      required: [id, created_at, updated_at, employee_id, date, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        employee_id:
          $ref: '#/components/schemas/Id'
          x-references: employees
          x-immutable: true
        date: { $ref: '#/components/schemas/LocalDate', x-immutable: true }
        status: { $ref: '#/components/schemas/AttendanceStatus' }
    LeaveRequest:
      description: A request for leave over an inclusive range of days.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - employee_id
        - from
        - to
        - reason
        - status
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        employee_id:
          $ref: '#/components/schemas/Id'
          x-references: employees
          x-immutable: true
        from: { $ref: '#/components/schemas/LocalDate' }
        to: { $ref: '#/components/schemas/LocalDate' }
        reason:
          anyOf: [{ $ref: '#/components/schemas/Text' }, { type: 'null' }]
        status: { $ref: '#/components/schemas/LeaveStatus', default: pending }
    Notification:
      description: A message to one user about the row that table_name and row_id identify.
      type: object
      additionalProperties: false
      required:
        - id
        - created_at
        - updated_at
        - user_id
        - kind
        - table_name
        - row_id
        - parameters
        - read_at
      properties:
        id: { $ref: '#/components/schemas/Id' }
        created_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        updated_at: { $ref: '#/components/schemas/Timestamp', readOnly: true }
        user_id:
          $ref: '#/components/schemas/Id'
          x-references: users
          readOnly: true
        kind: { $ref: '#/components/schemas/NotificationKind', readOnly: true }
        table_name: { $ref: '#/components/schemas/TableName', readOnly: true }
        row_id: { $ref: '#/components/schemas/Id', readOnly: true }
        parameters:
          $ref: '#/components/schemas/NotificationParameters'
          readOnly: true
          default: {}
        read_at:
          anyOf: [{ $ref: '#/components/schemas/Timestamp' }, { type: 'null' }]
    SyncedRows:
      description: The row type of each synced table.
      type: object
      additionalProperties: false
      required:
        - companies
        - users
        - customers
        - tickets
        - ticket_comments
        - quotes
        - projects
        - project_templates
        - tasks
        - time_entries
        - check_ins
        - task_notes
        - checklist_items
        - equipment
        - string_tests
        - photos
        - items
        - stock_movements
        - purchase_orders
        - project_materials
        - material_usages
        - receipt_corrections
        - invoices
        - payments
        - expenses
        - credit_notes
        - refunds
        - milestones
        - employees
        - attendance
        - leave_requests
        - notifications
      properties:
        companies: { $ref: '#/components/schemas/Company' }
        users: { $ref: '#/components/schemas/User' }
        customers: { $ref: '#/components/schemas/Customer' }
        tickets: { $ref: '#/components/schemas/Ticket' }
        ticket_comments: { $ref: '#/components/schemas/TicketComment' }
        quotes: { $ref: '#/components/schemas/Quote' }
        projects: { $ref: '#/components/schemas/Project' }
        project_templates: { $ref: '#/components/schemas/ProjectTemplate' }
        tasks: { $ref: '#/components/schemas/Task' }
        time_entries: { $ref: '#/components/schemas/TimeEntry' }
        check_ins: { $ref: '#/components/schemas/CheckIn' }
        task_notes: { $ref: '#/components/schemas/TaskNote' }
        checklist_items: { $ref: '#/components/schemas/ChecklistItem' }
        equipment: { $ref: '#/components/schemas/Equipment' }
        string_tests: { $ref: '#/components/schemas/StringTest' }
        photos: { $ref: '#/components/schemas/Photo' }
        items: { $ref: '#/components/schemas/Item' }
        stock_movements: { $ref: '#/components/schemas/StockMovement' }
        purchase_orders: { $ref: '#/components/schemas/PurchaseOrder' }
        project_materials: { $ref: '#/components/schemas/ProjectMaterial' }
        material_usages: { $ref: '#/components/schemas/MaterialUsage' }
        receipt_corrections: { $ref: '#/components/schemas/ReceiptCorrection' }
        invoices: { $ref: '#/components/schemas/Invoice' }
        payments: { $ref: '#/components/schemas/Payment' }
        expenses: { $ref: '#/components/schemas/Expense' }
        credit_notes: { $ref: '#/components/schemas/CreditNote' }
        refunds: { $ref: '#/components/schemas/Refund' }
        milestones: { $ref: '#/components/schemas/Milestone' }
        employees: { $ref: '#/components/schemas/Employee' }
        attendance: { $ref: '#/components/schemas/Attendance' }
        leave_requests: { $ref: '#/components/schemas/LeaveRequest' }
        notifications: { $ref: '#/components/schemas/Notification' }
