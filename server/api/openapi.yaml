openapi: 3.0.3
info:
  title: Baton API
  version: 1.0.0
  description: |
    Every authenticated write carries a `clientId`. Repeating it changes nothing and returns the current resource.
    A refusal is an `Error` with status 401, 403, 404, 409, 413, 422 or 429.
    A field without a value is omitted. Text lengths count Unicode code points.
    `ServerEvents` and `ClientEvents` map each Socket.IO event name to its payload.
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      tags: [system]
      summary: Reports whether the server reaches PostgreSQL.
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Refusal' }

  /auth/signup:
    post:
      operationId: signUp
      tags: [accounts]
      summary: Creates an account and a session.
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
        default: { $ref: '#/components/responses/Refusal' }

  /auth/login:
    post:
      operationId: logIn
      tags: [accounts]
      summary: Creates a session from a password.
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
        default: { $ref: '#/components/responses/Refusal' }

  /auth/magic:
    post:
      operationId: requestMagicLink
      tags: [accounts]
      summary: Emails a single-use link and a six-digit code, valid for 15 minutes.
      description: The response is the same for known and unknown addresses.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MagicLinkRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Refusal' }

  /auth/magic/verify:
    post:
      operationId: verifyMagicLink
      tags: [accounts]
      summary: Consumes a magic link or its code, verifies the address and creates a session.
      description: An unknown address gets an account. If the account was unverified, its password and earlier sessions are revoked.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MagicLinkVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Refusal' }

  /auth/logout:
    post:
      operationId: logOut
      tags: [accounts]
      summary: Ends this session, with its sockets and its push token.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Refusal' }

  /me:
    get:
      operationId: getProfile
      tags: [accounts]
      summary: Returns the caller's profile.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: updateProfile
      tags: [accounts]
      summary: Changes the fields that are present.
      parameters:
        - $ref: '#/components/parameters/ClientId'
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
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteAccount
      tags: [accounts]
      summary: Erases the account and leaves every workspace.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Refusal' }

  /me/password:
    put:
      operationId: setPassword
      tags: [accounts]
      summary: Sets the password and ends the caller's other sessions.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Refusal' }

  /me/email-verification:
    post:
      operationId: verifyEmail
      tags: [accounts]
      summary: Consumes a magic link or its code for the caller's own address and keeps the session.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Refusal' }

  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [accounts]
      summary: Registers this session's installation for notifications.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces:
    get:
      operationId: listWorkspaces
      tags: [workspaces]
      summary: Lists the caller's workspaces and invitations.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WorkspaceDirectory' }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createWorkspace
      tags: [workspaces]
      summary: Creates a workspace with the caller as admin.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkspaceRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Workspace' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    patch:
      operationId: renameWorkspace
      tags: [workspaces]
      summary: Renames a workspace. Admins only.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkspaceRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Workspace' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/counts:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: getCounts
      tags: [workspaces]
      summary: Returns the numbers on the filters and tab badges.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Counts' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/members:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listMembers
      tags: [workspaces]
      summary: Lists active and removed members, ordered by id.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/member-checksum:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: getMemberChecksum
      tags: [workspaces]
      summary: Returns a number with which a client checks that its copy of the members is current.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberChecksum' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/UserId'
    patch:
      operationId: updateMember
      tags: [workspaces]
      summary: Changes a member's role. Admins only.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: removeMember
      tags: [workspaces]
      summary: Removes a member. Admins remove anyone; a member removes only themselves.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/invitations:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listInvitations
      tags: [workspaces]
      summary: Lists pending invitations. Admins only.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationPage' }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createInvitations
      tags: [workspaces]
      summary: Invites addresses by email. Admins only.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /invitations/{invitationId}:
    parameters:
      - $ref: '#/components/parameters/InvitationId'
    delete:
      operationId: deleteInvitation
      tags: [workspaces]
      summary: Revokes an invitation as an admin, or declines it as the verified invitee.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Refusal' }

  /invitations/{invitationId}/resend:
    parameters:
      - $ref: '#/components/parameters/InvitationId'
    post:
      operationId: resendInvitation
      tags: [workspaces]
      summary: Emails an invitation again. Admins only.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Refusal' }

  /invitations/{invitationId}/accept:
    parameters:
      - $ref: '#/components/parameters/InvitationId'
    post:
      operationId: acceptInvitation
      tags: [workspaces]
      summary: Joins the workspace. Requires a verified address.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Workspace' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/tasks:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listTasks
      tags: [tasks]
      summary: Lists the caller's tasks.
      description: Unfinished filters sort by deadlineUtc (none last), then by createdAt and id descending. The others, and a list without a filter, sort by updatedAt and id descending.
      parameters:
        - name: filter
          in: query
          description: Without it, every task in which the caller is involved matches.
          schema: { $ref: '#/components/schemas/TaskFilter' }
        - name: query
          in: query
          description: Every word must occur in the title or the description.
          schema: { $ref: '#/components/schemas/SearchQuery' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskPage' }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createTask
      tags: [tasks]
      summary: Creates a task with its conversation.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TaskRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /tasks/{taskId}:
    parameters:
      - $ref: '#/components/parameters/TaskId'
    get:
      operationId: getTask
      tags: [tasks]
      summary: Returns a task to its creator, assignee or watchers.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Task' }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: updateTask
      tags: [tasks]
      summary: Edits an unfinished task. Creator only.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TaskUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /tasks/{taskId}/actions:
    parameters:
      - $ref: '#/components/parameters/TaskId'
    post:
      operationId: performTaskAction
      tags: [tasks]
      summary: Changes the status, the progress or the assignee.
      description: The wrong role gets 403; a status that does not allow the action gets 409.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TaskAction' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /tasks/{taskId}/watchers:
    parameters:
      - $ref: '#/components/parameters/TaskId'
    post:
      operationId: addWatchers
      tags: [tasks]
      summary: Adds watchers. Creator or assignee only.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserIdList' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /tasks/{taskId}/watchers/{userId}:
    parameters:
      - $ref: '#/components/parameters/TaskId'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeWatcher
      tags: [tasks]
      summary: Removes a watcher. The creator, the assignee or that watcher only.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /tasks/{taskId}/rating:
    parameters:
      - $ref: '#/components/parameters/TaskId'
    post:
      operationId: rateTask
      tags: [ratings]
      summary: Rates a completed task once. Creator only.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RatingRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/ratings:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listRatedTasks
      tags: [ratings]
      summary: Lists rated tasks, newest rating first.
      parameters:
        - name: direction
          in: query
          required: true
          schema: { $ref: '#/components/schemas/RatingDirection' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskPage' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/rating-statistics:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: getRatingStatistics
      tags: [ratings]
      summary: Summarizes the ratings that the caller received.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RatingStatistics' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/feed:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listFeedItems
      tags: [feed]
      summary: Lists the caller's feed by createdAt and id descending.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedPage' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/feed/read:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: markFeedRead
      tags: [feed]
      summary: Marks feed items as read.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FeedReadRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedReadEvent' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/conversations:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listConversations
      tags: [conversations]
      summary: Lists direct chats and groups by lastMessageAt and id descending.
      description: A direct chat without messages is not listed.
      parameters:
        - name: filter
          in: query
          description: Without it, archived and unarchived chats match.
          schema: { $ref: '#/components/schemas/ConversationFilter' }
        - name: query
          in: query
          description: Matches the group's name or the chat partner's name.
          schema: { $ref: '#/components/schemas/SearchQuery' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationPage' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/direct-conversations:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: createDirectConversation
      tags: [conversations]
      summary: Returns the direct chat with a member, creating it if needed.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DirectConversationRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationState' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/group-conversations:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: createGroupConversation
      tags: [conversations]
      summary: Creates a group of the caller and at least two others.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupConversationRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/members/{userId}/tasks:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/UserId'
    get:
      operationId: listSharedTasks
      tags: [tasks]
      summary: Lists the tasks that the caller and a member assigned to each other, by updatedAt descending.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TaskPage' }
        default: { $ref: '#/components/responses/Refusal' }

  /denied-conversations:
    get:
      operationId: listDeniedConversations
      tags: [conversations]
      summary: Returns those of ids in which the caller is no participant, whether they exist or not.
      parameters:
        - name: ids
          in: query
          required: true
          explode: false
          schema: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/Id' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeniedConversations' }
        default: { $ref: '#/components/responses/Refusal' }

  /conversations/{conversationId}:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: getConversation
      tags: [conversations]
      summary: Returns a conversation to a participant.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationState' }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: renameConversation
      tags: [conversations]
      summary: Renames a group.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /conversations/{conversationId}/changes:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: listChanges
      tags: [conversations]
      summary: Returns what changed after a timestamp. A page never splits a timestamp.
      parameters:
        - name: since
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Timestamp' }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationChanges' }
        default: { $ref: '#/components/responses/Refusal' }

  /conversations/{conversationId}/participants:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    post:
      operationId: addParticipants
      tags: [conversations]
      summary: Adds members to a group.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserIdList' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /conversations/{conversationId}/participants/{userId}:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeParticipant
      tags: [conversations]
      summary: Leaves a group, or removes a participant as the group's creator or as an admin who is in it.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /conversations/{conversationId}/settings:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    patch:
      operationId: updateConversationSettings
      tags: [conversations]
      summary: Mutes or archives a conversation for the caller.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationSettings' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationSummary' }
        default: { $ref: '#/components/responses/Refusal' }

  /conversations/{conversationId}/read-state:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    put:
      operationId: markConversationRead
      tags: [conversations]
      summary: Advances the caller's lastReadAt.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadStateRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationSummary' }
        default: { $ref: '#/components/responses/Refusal' }

  /conversations/{conversationId}/pin:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    put:
      operationId: setPinnedMessage
      tags: [conversations]
      summary: Pins a message, or removes the pin.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationWriteResult' }
        default: { $ref: '#/components/responses/Refusal' }

  /conversations/{conversationId}/messages:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: listMessages
      tags: [messages]
      summary: Returns a page of history, by createdAt and id ascending.
      description: At most one of before, after and around. Without them, returns the newest page.
      parameters:
        - name: before
          in: query
          description: A message id. Returns the page that precedes it.
          schema: { $ref: '#/components/schemas/Id' }
        - name: after
          in: query
          description: A message id. Returns the page that follows it.
          schema: { $ref: '#/components/schemas/Id' }
        - name: around
          in: query
          description: A message id. Returns the page that has it in the middle.
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: sendMessage
      tags: [messages]
      summary: Sends a message.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Refusal' }

  /conversations/{conversationId}/forwarded-messages:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    post:
      operationId: forwardMessage
      tags: [messages]
      summary: Copies a message of the same workspace, with its attachment or doc, into this conversation.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ForwardRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Refusal' }

  /conversations/{conversationId}/shared-items:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: listSharedItems
      tags: [messages]
      summary: Lists the messages that hold media, files or docs, newest first.
      parameters:
        - name: category
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SharedItemCategory' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageResultPage' }
        default: { $ref: '#/components/responses/Refusal' }

  /messages/{messageId}:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    patch:
      operationId: editMessage
      tags: [messages]
      summary: Replaces the body of the caller's text message.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteMessage
      tags: [messages]
      summary: Erases the content of the caller's message.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Refusal' }

  /messages/{messageId}/reaction:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    put:
      operationId: setReaction
      tags: [messages]
      summary: Adds or removes one of the caller's reactions.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReactionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Refusal' }

  /messages/{messageId}/saved-state:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    put:
      operationId: setMessageSaved
      tags: [messages]
      summary: Adds a message to the caller's saved messages, or removes it.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedStateRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationSummary' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/saved-messages:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listSavedMessages
      tags: [messages]
      summary: Lists the caller's saved messages, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageResultPage' }
        default: { $ref: '#/components/responses/Refusal' }

  /workspaces/{workspaceId}/messages:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: searchMessages
      tags: [messages]
      summary: Searches the messages that the caller may open, newest first.
      parameters:
        - name: query
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SearchQuery' }
        - name: conversationId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageResultPage' }
        default: { $ref: '#/components/responses/Refusal' }

  /attachments:
    post:
      operationId: startUpload
      tags: [attachments]
      summary: Starts an upload. Repeating it with the same clientId returns the offset at which to resume.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UploadRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Refusal' }

  /attachments/{attachmentId}:
    parameters:
      - $ref: '#/components/parameters/AttachmentId'
    put:
      operationId: uploadChunk
      tags: [attachments]
      summary: Appends a chunk of at most 1,048,576 bytes. The last chunk completes the upload.
      parameters:
        - name: offset
          in: query
          required: true
          description: Must equal uploadedBytes.
          schema: { type: integer, format: int64, minimum: 0 }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Refusal' }
    get:
      operationId: getDownload
      tags: [attachments]
      summary: Returns a signed, short-lived download path.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Download' }
        default: { $ref: '#/components/responses/Refusal' }

  /docs/{docId}:
    parameters:
      - $ref: '#/components/parameters/DocId'
    get:
      operationId: getDoc
      tags: [docs]
      summary: Returns a whiteboard or a sheet.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Doc' }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      operationId: updateDoc
      tags: [docs]
      summary: Changes the title, replaces a whiteboard's strokes or merges cells into a sheet.
      parameters:
        - $ref: '#/components/parameters/ClientId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Doc' }
        default: { $ref: '#/components/responses/Refusal' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }

  responses:
    Refusal:
      description: The request was refused.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  parameters:
    ClientId:
      name: clientId
      in: query
      required: true
      description: Identifies the write across retries.
      schema: { $ref: '#/components/schemas/RandomId' }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 50 }
    WorkspaceId:
      name: workspaceId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    UserId:
      name: userId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    InvitationId:
      name: invitationId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    TaskId:
      name: taskId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    ConversationId:
      name: conversationId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    MessageId:
      name: messageId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    AttachmentId:
      name: attachmentId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    DocId:
      name: docId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }

  schemas:
    Id: { type: string, format: uuid }
    RandomId:
      type: string
      format: uuid
      description: A version 4 UUID that the client generates.
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      format: date-time
      description: The server writes UTC with exactly three fractional digits, so timestamps sort as text.
      example: '2027-01-13T17:00:00.000Z'
    Timezone: { type: string, minLength: 1, maxLength: 64, description: An IANA timezone name. }
    EmailAddress:
      type: string
      description: Trimmed and compared without letter case.
      maxLength: 320
    SearchQuery:
      type: string
      description: Letter case and accents are ignored.
      minLength: 1
      maxLength: 200
    UserIdList:
      type: object
      required: [userIds]
      properties:
        userIds: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/Id' } }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: Technical text. The app shows its own words for the code.
          type: string
        field: { type: string }
    ErrorCode:
      type: string
      enum:
        # 401
        - unauthenticated
        - invalid_credentials
        # 403
        - not_member
        - not_admin
        - not_participant
        - not_creator
        - not_assignee
        - not_sender
        - email_not_verified
        - download_link_invalid
        # 404
        - not_found
        # 409
        - id_conflict
        - email_taken
        - last_admin
        - invalid_status_change
        - already_rated
        - conversation_read_only
        - message_deleted
        - doc_changed
        - upload_offset_mismatch
        - upload_incomplete
        # 413
        - body_too_large
        - file_too_large
        # 422
        - invalid_request
        - text_required
        - text_too_short
        - text_too_long
        - invalid_email
        - invalid_timezone
        - password_too_short
        - password_too_long
        - wrong_password
        - wrong_code
        - code_attempts_exceeded
        - link_invalid
        - link_expired
        - link_used
        - deadline_in_past
        - user_not_member
        - too_many_watchers
        - self_rating
        - group_too_small
        - group_too_large
        - too_many_reactions
        - duration_too_long
        - invalid_media
        - doc_too_large
        # 429
        - rate_limited
        # 5xx
        - internal
        - storage_full

    # Accounts
    SignUpRequest:
      type: object
      required: [displayName, email, password, timezone]
      properties:
        displayName: { type: string, minLength: 1, maxLength: 60 }
        email: { $ref: '#/components/schemas/EmailAddress' }
        password:
          description: '8 characters to 72 bytes.'
          type: string
        timezone: { $ref: '#/components/schemas/Timezone' }
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { type: string }
    MagicLinkRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    MagicLinkVerification:
      type: object
      description: Either token, or email and code.
      required: [timezone]
      properties:
        token: { type: string, maxLength: 200 }
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string, maxLength: 20 }
        timezone: { $ref: '#/components/schemas/Timezone' }
    EmailVerification:
      type: object
      description: Either token or code.
      properties:
        token: { type: string, maxLength: 200 }
        code: { type: string, maxLength: 20 }
    Session:
      type: object
      required: [token, profile]
      properties:
        token: { type: string }
        profile: { $ref: '#/components/schemas/Profile' }
        isNameDerived:
          type: boolean
          description: True if a magic link just created the account, whose displayName is then derived from its address.
    Profile:
      type: object
      required: [id, email, displayName, timezone, isTimezoneAutomatic, isEmailVerified, hasPassword, notificationSettings, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string }
        avatarKey:
          description: The id of the attachment that holds the photo.
          allOf: [{ $ref: '#/components/schemas/Id' }]
        timezone: { $ref: '#/components/schemas/Timezone' }
        isTimezoneAutomatic: { type: boolean }
        isEmailVerified: { type: boolean }
        hasPassword: { type: boolean }
        notificationSettings: { $ref: '#/components/schemas/NotificationSettings' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    NotificationSettings:
      type: object
      required: [taskUpdates, deadlineReminders, mentions, messages]
      properties:
        taskUpdates: { type: boolean }
        deadlineReminders: { type: boolean }
        mentions: { type: boolean }
        messages: { type: boolean }
    ProfileUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 60 }
        avatarKey: { $ref: '#/components/schemas/Id' }
        removeAvatar: { type: boolean }
        timezone: { $ref: '#/components/schemas/Timezone' }
        isTimezoneAutomatic: { type: boolean }
        notificationSettings: { $ref: '#/components/schemas/NotificationSettings' }
    PasswordUpdate:
      type: object
      required: [password]
      properties:
        password: { type: string }
        currentPassword:
          description: Required if the account has a password, unless a magic link created this session in the last 15 minutes.
          type: string
    PushTokenRequest:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 200 }
        platform: { type: string, minLength: 1, maxLength: 20 }

    # Workspaces
    Role:
      type: string
      enum: [admin, member]
    WorkspaceRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 2, maxLength: 60 }
    Workspace:
      type: object
      required: [id, name, role, memberCount, unreadCount, createdBy, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        memberCount: { type: integer }
        unreadCount:
          description: The caller's unread feed items plus unread chats.
          type: integer
        createdBy: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    WorkspaceDirectory:
      type: object
      required: [workspaces, invitations, invitationCount]
      properties:
        workspaces: { type: array, items: { $ref: '#/components/schemas/Workspace' } }
        invitations:
          description: Empty until the caller's address is verified.
          type: array
          items: { $ref: '#/components/schemas/ReceivedInvitation' }
        invitationCount: { type: integer }
    ReceivedInvitation:
      type: object
      required: [id, workspaceName, inviterName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        workspaceName: { type: string }
        inviterName: { type: string }
    Member:
      type: object
      required: [userId, workspaceId, displayName, timezone, role, isActive, updatedAt]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        workspaceId: { $ref: '#/components/schemas/Id' }
        displayName:
          description: Empty for a deleted account.
          type: string
        email:
          description: Omitted for a removed member.
          type: string
        avatarKey: { $ref: '#/components/schemas/Id' }
        timezone: { $ref: '#/components/schemas/Timezone' }
        role: { $ref: '#/components/schemas/Role' }
        isActive: { type: boolean }
        updatedAt:
          description: Increases with every change to the user or the membership.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
    MemberPage:
      type: object
      required: [members]
      properties:
        members: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string }
    MemberChecksum:
      type: object
      required: [checksum]
      properties:
        checksum:
          type: integer
          format: int64
          description: The sum, over all members, of updatedAt in epoch milliseconds modulo 2^32.
    MemberUpdate:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
    Invitation:
      type: object
      required: [id, email, sentAt, isEmailRejected]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        sentAt: { $ref: '#/components/schemas/Timestamp' }
        isEmailRejected:
          description: The mail server rejected the address at sentAt, so that email was not sent.
          type: boolean
    InvitationPage:
      type: object
      required: [invitations]
      properties:
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        nextCursor: { type: string }
    InvitationRequest:
      type: object
      required: [emails]
      properties:
        emails: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/EmailAddress' } }
    InvitationResult:
      type: object
      required: [invitations, memberEmails]
      properties:
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        memberEmails:
          description: The addresses that were skipped because they belong to active members.
          type: array
          items: { type: string }
    Counts:
      type: object
      description: One count per TaskFilter, then those of the feed and the chats. completed, canceled and to_rate stop at 200.
      required: [sent, received, in_progress, completed, canceled, watching, to_rate, unreadFeedItems, unreadChats, groupChats, archivedChats]
      properties:
        sent: { type: integer }
        received: { type: integer }
        in_progress: { type: integer }
        completed: { type: integer }
        canceled: { type: integer }
        watching: { type: integer }
        to_rate: { type: integer }
        unreadFeedItems: { type: integer }
        unreadChats:
          description: Matches the unread filter.
          type: integer
        groupChats: { type: integer }
        archivedChats: { type: integer }

    # Tasks
    TaskStatus:
      type: string
      enum: [open, in_progress, completed, canceled, declined]
    TaskFilter:
      type: string
      description: watching is the unfinished tasks that the caller watches; to_rate is the completed, unrated tasks that the caller assigned to someone else.
      enum: [sent, received, in_progress, completed, canceled, watching, to_rate]
    Task:
      type: object
      required: [id, workspaceId, conversationId, title, creatorId, assigneeId, watcherIds, status, progress, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        workspaceId: { $ref: '#/components/schemas/Id' }
        conversationId: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        description: { type: string }
        creatorId: { $ref: '#/components/schemas/Id' }
        assigneeId: { $ref: '#/components/schemas/Id' }
        watcherIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        deadlineUtc: { $ref: '#/components/schemas/Timestamp' }
        deadlineZone: { $ref: '#/components/schemas/Timezone' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        progress: { type: integer }
        rating:
          description: Present only for the creator and the assignee.
          allOf: [{ $ref: '#/components/schemas/Rating' }]
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt:
          description: A rating does not change it, so that it reveals nothing to a watcher.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
        completedAt: { $ref: '#/components/schemas/Timestamp' }
    TaskPage:
      type: object
      required: [tasks, summaries]
      properties:
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        summaries:
          description: One for each task's conversation, without lastMessage.
          type: array
          items: { $ref: '#/components/schemas/ConversationSummary' }
        nextCursor: { type: string }
    Deadline:
      type: object
      required: [utc, zone]
      properties:
        utc: { $ref: '#/components/schemas/Timestamp' }
        zone: { $ref: '#/components/schemas/Timezone' }
    TaskRequest:
      type: object
      required: [id, conversationId, title, assigneeId]
      properties:
        id: { $ref: '#/components/schemas/RandomId' }
        conversationId: { $ref: '#/components/schemas/RandomId' }
        title: { type: string, minLength: 1, maxLength: 140 }
        description: { type: string, maxLength: 4000 }
        assigneeId: { $ref: '#/components/schemas/Id' }
        watcherIds:
          description: The creator and the assignee are ignored.
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/Id' }
        deadline: { $ref: '#/components/schemas/Deadline' }
        card: { $ref: '#/components/schemas/TaskCardRequest' }
    TaskCardRequest:
      type: object
      description: The conversation that gets a live card for the task, and the id of that message.
      required: [conversationId, messageId]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/RandomId' }
    TaskUpdate:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 140 }
        description:
          description: An empty string removes it.
          type: string
          maxLength: 4000
        deadline: { $ref: '#/components/schemas/Deadline' }
        removeDeadline: { type: boolean }
    TaskActionType:
      type: string
      enum: [accept, set_progress, complete, decline, cancel, reassign]
    TaskAction:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/TaskActionType' }
        progress:
          description: For set_progress, one of 0, 25, 50, 75 and 100. 100 completes the task.
          type: integer
        reason:
          description: Required for decline.
          type: string
          maxLength: 500
        assigneeId:
          description: Required for reassign.
          allOf: [{ $ref: '#/components/schemas/Id' }]
    TaskWriteResult:
      type: object
      required: [messages]
      properties:
        task:
          description: Omitted when the write ended the caller's access.
          allOf: [{ $ref: '#/components/schemas/Task' }]
        messages:
          description: The system messages that the write posted. Empty for a repeated clientId.
          type: array
          items: { $ref: '#/components/schemas/Message' }

    # Ratings
    Rating:
      type: object
      required: [stars, raterId, createdAt]
      properties:
        stars: { type: integer }
        comment: { type: string }
        raterId: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    RatingRequest:
      type: object
      required: [stars]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
        comment: { type: string, maxLength: 500 }
    RatingDirection:
      type: string
      enum: [received, given]
    RatingStatistics:
      type: object
      required: [ratingCount, distribution, deadlineTaskCount, onTimeTaskCount, months]
      properties:
        ratingCount: { type: integer }
        averageStars: { type: number, format: double }
        distribution:
          description: Five counts; index 0 is one star.
          type: array
          items: { type: integer }
        deadlineTaskCount:
          description: The caller's completed tasks that had a deadline.
          type: integer
        onTimeTaskCount: { type: integer }
        months:
          description: The last six months in the caller's timezone, oldest first.
          type: array
          items: { $ref: '#/components/schemas/MonthlyRating' }
    MonthlyRating:
      type: object
      required: [month, ratingCount]
      properties:
        month:
          description: YYYY-MM
          type: string
        ratingCount: { type: integer }
        averageStars: { type: number, format: double }

    # Feed
    FeedItemType:
      type: string
      enum:
        - task_assigned
        - watcher_added
        - status_changed
        - progress_changed
        - deadline_changed
        - rated
        - mentioned
    FeedItem:
      type: object
      required: [id, workspaceId, type, actorId, conversationId, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        workspaceId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/FeedItemType' }
        actorId: { $ref: '#/components/schemas/Id' }
        conversationId: { $ref: '#/components/schemas/Id' }
        taskId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        title:
          description: The current title of the task or name of the group. Omitted for a direct chat.
          type: string
        status: { $ref: '#/components/schemas/TaskStatus' }
        reason: { type: string }
        progress: { type: integer }
        previousDeadlineUtc: { $ref: '#/components/schemas/Timestamp' }
        deadlineUtc: { $ref: '#/components/schemas/Timestamp' }
        stars: { type: integer }
        messageBody:
          description: The current body of the message with the mention.
          type: string
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        readAt: { $ref: '#/components/schemas/Timestamp' }
    FeedPage:
      type: object
      required: [feedItems, tasks]
      properties:
        feedItems: { type: array, items: { $ref: '#/components/schemas/FeedItem' } }
        tasks:
          description: The tasks to which feedItems refer.
          type: array
          items: { $ref: '#/components/schemas/Task' }
        nextCursor: { type: string }
    FeedReadRequest:
      type: object
      description: Either one item, or every item whose createdAt is at or before createdUntil.
      properties:
        feedItemId: { $ref: '#/components/schemas/Id' }
        createdUntil: { $ref: '#/components/schemas/Timestamp' }

    # Conversations
    ConversationKind:
      type: string
      enum: [task, direct, group]
    ConversationFilter:
      type: string
      description: all, unread and groups leave archived chats out. unread leaves muted chats out unless they have an unread mention.
      enum: [all, unread, groups, archived]
    Participant:
      type: object
      required: [userId, lastReadAt]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        lastReadAt: { $ref: '#/components/schemas/Timestamp' }
    Conversation:
      type: object
      description: What every participant sees alike. A direct chat with one participant is read-only.
      required: [id, workspaceId, kind, createdBy, participants, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        workspaceId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/ConversationKind' }
        name:
          description: The group's name or the task's title.
          type: string
        taskId: { $ref: '#/components/schemas/Id' }
        directUserIds:
          description: The two users of a direct chat, also after one was removed from the workspace.
          type: array
          items: { $ref: '#/components/schemas/Id' }
        createdBy: { $ref: '#/components/schemas/Id' }
        participants: { type: array, items: { $ref: '#/components/schemas/Participant' } }
        pinnedMessage: { $ref: '#/components/schemas/Message' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt:
          description: The conversation's changedAt when this was read.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
    ConversationSummary:
      type: object
      description: One participant's own view of a conversation.
      required: [conversationId, workspaceId, kind, lastReadAt, unreadCount, hasUnreadMention, isMuted, isArchived, savedMessageIds, updatedAt]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        workspaceId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/ConversationKind' }
        lastMessage:
          description: Omitted for a task's conversation.
          allOf: [{ $ref: '#/components/schemas/Message' }]
        lastMessageAt: { $ref: '#/components/schemas/Timestamp' }
        lastReadAt: { $ref: '#/components/schemas/Timestamp' }
        unreadCount:
          description: Other people's undeleted messages after lastReadAt. Of the system messages, only task cards count.
          type: integer
        firstUnreadMessageId: { $ref: '#/components/schemas/Id' }
        hasUnreadMention: { type: boolean }
        isMuted: { type: boolean }
        isArchived: { type: boolean }
        savedMessageIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        updatedAt:
          description: The conversation's changedAt in the snapshot from which this was read.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
    ConversationState:
      type: object
      required: [conversation, summary]
      properties:
        conversation: { $ref: '#/components/schemas/Conversation' }
        summary: { $ref: '#/components/schemas/ConversationSummary' }
    ConversationPage:
      type: object
      required: [conversations]
      properties:
        conversations: { type: array, items: { $ref: '#/components/schemas/ConversationState' } }
        nextCursor: { type: string }
    DeniedConversations:
      type: object
      required: [conversationIds]
      properties:
        conversationIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
    ConversationWriteResult:
      type: object
      required: [messages]
      properties:
        state:
          description: Omitted when the write ended the caller's access.
          allOf: [{ $ref: '#/components/schemas/ConversationState' }]
        messages:
          description: The system messages that the write posted. Empty for a repeated clientId.
          type: array
          items: { $ref: '#/components/schemas/Message' }
    ConversationChanges:
      type: object
      required: [state, messages, tasks, docs, syncedAt, hasMore]
      properties:
        state: { $ref: '#/components/schemas/ConversationState' }
        messages:
          description: New, edited, deleted and reacted to, by updatedAt ascending.
          type: array
          items: { $ref: '#/components/schemas/Message' }
        tasks:
          description: The tasks behind the cards in messages that the caller may open.
          type: array
          items: { $ref: '#/components/schemas/Task' }
        docs: { type: array, items: { $ref: '#/components/schemas/Doc' } }
        syncedAt:
          description: The since of the next request.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
        hasMore: { type: boolean }
    DirectConversationRequest:
      type: object
      description: The conversation's id is the UUIDv5 whose namespace is the workspace id and whose name is the two user ids, sorted and joined by a colon.
      required: [userId]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
    GroupConversationRequest:
      type: object
      required: [id, name, userIds]
      properties:
        id: { $ref: '#/components/schemas/RandomId' }
        name: { type: string, minLength: 1, maxLength: 60 }
        userIds:
          description: The participants other than the caller; 2 to 499.
          type: array
          items: { $ref: '#/components/schemas/Id' }
    ConversationUpdate:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
    ConversationSettings:
      type: object
      properties:
        isMuted: { type: boolean }
        isArchived: { type: boolean }
    ReadStateRequest:
      type: object
      required: [lastReadAt]
      properties:
        lastReadAt:
          description: The createdAt of the newest message displayed. An earlier value than the stored one is ignored.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
    PinRequest:
      type: object
      properties:
        messageId: { $ref: '#/components/schemas/Id' }

    # Messages
    MessageKind:
      type: string
      enum: [text, voice, video, file, whiteboard, sheet, system]
    Message:
      type: object
      required: [id, conversationId, senderId, kind, mentions, reactions, isForwarded, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        conversationId: { $ref: '#/components/schemas/Id' }
        senderId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/MessageKind' }
        body:
          description: A mention is written as <@userId>.
          type: string
        mentions:
          description: The users in body who were participants when it was written.
          type: array
          items: { $ref: '#/components/schemas/Id' }
        attachment: { $ref: '#/components/schemas/Attachment' }
        doc: { $ref: '#/components/schemas/DocReference' }
        systemEvent: { $ref: '#/components/schemas/SystemEvent' }
        replyTo: { $ref: '#/components/schemas/MessageQuote' }
        reactions: { type: array, items: { $ref: '#/components/schemas/Reaction' } }
        isForwarded: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        editedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/Timestamp' }
    MessageQuote:
      type: object
      description: The current content of the message that is replied to.
      required: [id, senderId, kind, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        senderId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/MessageKind' }
        body: { type: string }
        attachment: { $ref: '#/components/schemas/Attachment' }
        doc: { $ref: '#/components/schemas/DocReference' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/Timestamp' }
    Reaction:
      type: object
      required: [emoji, userIds]
      properties:
        emoji: { type: string }
        userIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
    SystemEventType:
      type: string
      enum:
        - task_card
        - task_assigned
        - task_accepted
        - task_progress_changed
        - task_completed
        - task_declined
        - task_canceled
        - task_reassigned
        - task_renamed
        - task_description_changed
        - task_deadline_changed
        - task_assignee_removed
        - watchers_added
        - watcher_removed
        - group_created
        - group_renamed
        - participants_added
        - participant_removed
    SystemEvent:
      type: object
      description: What a system message reports. The message's senderId is the actor.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/SystemEventType' }
        taskId:
          description: For task_card.
          allOf: [{ $ref: '#/components/schemas/Id' }]
        userIds:
          description: The assignee, or the users who were added or removed.
          type: array
          items: { $ref: '#/components/schemas/Id' }
        progress: { type: integer }
        text:
          description: The reason for declining, or the new title or name.
          type: string
        deadlineUtc: { $ref: '#/components/schemas/Timestamp' }
    MessagePage:
      type: object
      required: [messages, tasks, hasOlder, hasNewer, syncedAt]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/Message' } }
        tasks:
          description: The tasks behind the cards in messages that the caller may open.
          type: array
          items: { $ref: '#/components/schemas/Task' }
        hasOlder: { type: boolean }
        hasNewer: { type: boolean }
        syncedAt:
          description: The conversation's changedAt, read no later than the messages.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]
    MessageResultPage:
      type: object
      required: [messages, conversations]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/Message' } }
        conversations:
          description: The conversations that hold messages.
          type: array
          items: { $ref: '#/components/schemas/Conversation' }
        nextCursor: { type: string }
    MessageRequest:
      type: object
      description: One of body, attachmentId and doc; it determines the message's kind.
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/RandomId' }
        body: { type: string, maxLength: 4000 }
        attachmentId:
          description: A completed upload of the caller for this conversation.
          allOf: [{ $ref: '#/components/schemas/Id' }]
        doc: { $ref: '#/components/schemas/DocRequest' }
        replyToMessageId: { $ref: '#/components/schemas/Id' }
    MessageUpdate:
      type: object
      required: [body]
      properties:
        body: { type: string, minLength: 1, maxLength: 4000 }
    ForwardRequest:
      type: object
      required: [id, sourceMessageId]
      properties:
        id: { $ref: '#/components/schemas/RandomId' }
        sourceMessageId: { $ref: '#/components/schemas/Id' }
    ReactionRequest:
      type: object
      required: [emoji, isActive]
      properties:
        emoji: { type: string, minLength: 1, maxLength: 16 }
        isActive: { type: boolean }
    SavedStateRequest:
      type: object
      required: [isSaved]
      properties:
        isSaved: { type: boolean }
    SharedItemCategory:
      type: string
      enum: [media, files, docs]

    # Attachments
    AttachmentKind:
      type: string
      enum: [voice, video, file, poster, avatar]
    Attachment:
      type: object
      required: [id, fileName, mime, sizeBytes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fileName: { type: string }
        mime: { type: string }
        sizeBytes: { type: integer, format: int64 }
        durationSec: { type: integer }
        width: { type: integer }
        height: { type: integer }
        waveform: { type: array, items: { type: integer } }
        posterAttachmentId: { $ref: '#/components/schemas/Id' }
    UploadRequest:
      type: object
      description: The server reads the duration of a voice or video upload from its container.
      required: [id, kind, fileName, mime, sizeBytes]
      properties:
        id: { $ref: '#/components/schemas/RandomId' }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        conversationId:
          description: Required for every kind but avatar.
          allOf: [{ $ref: '#/components/schemas/Id' }]
        fileName: { type: string, minLength: 1, maxLength: 255 }
        mime: { type: string, minLength: 1, maxLength: 255 }
        sizeBytes:
          description: At most 104,857,600.
          type: integer
          format: int64
          minimum: 0
        width: { type: integer, minimum: 1, maximum: 65535 }
        height: { type: integer, minimum: 1, maximum: 65535 }
        waveform: { type: array, maxItems: 64, items: { type: integer, minimum: 0, maximum: 100 } }
        posterAttachmentId: { $ref: '#/components/schemas/Id' }
    Upload:
      type: object
      required: [id, objectKey, uploadedBytes, isComplete]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        objectKey: { type: string }
        uploadedBytes: { type: integer, format: int64 }
        isComplete: { type: boolean }
    Download:
      type: object
      required: [path, expiresAt]
      properties:
        path:
          description: Relative to the API's address. Needs no session and supports range requests.
          type: string
        expiresAt: { $ref: '#/components/schemas/Timestamp' }

    # Docs
    DocKind:
      type: string
      enum: [whiteboard, sheet]
    PenColor:
      type: string
      description: The app maps each name to a color of the current theme.
      enum: [ink, orange, red, blue, green]
    Stroke:
      type: object
      description: Points are [x, y] on a board of 1000 by 1600 units.
      required: [color, width, points]
      properties:
        color: { $ref: '#/components/schemas/PenColor' }
        width: { type: integer, minimum: 1, maximum: 100 }
        points: { type: array, minItems: 1, items: { type: array, minItems: 2, maxItems: 2, items: { type: integer, minimum: 0, maximum: 1600 } } }
    Cells:
      type: object
      description: Keys are "row,column", counted from 0, within 50 rows and 20 columns. In an update, an empty string clears the cell.
      maxProperties: 1000
      additionalProperties: { type: string, maxLength: 500 }
    DocContent:
      type: object
      properties:
        strokes:
          description: At most 2,000 strokes and 50,000 points.
          type: array
          items: { $ref: '#/components/schemas/Stroke' }
        cells: { $ref: '#/components/schemas/Cells' }
    DocReference:
      type: object
      required: [id, title]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
    Doc:
      type: object
      description: updatedBy and editedAt describe the last change of the content. A rename advances only updatedAt.
      required: [id, conversationId, messageId, kind, title, content, updatedBy, editedAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        conversationId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/DocKind' }
        title: { type: string }
        content: { $ref: '#/components/schemas/DocContent' }
        updatedBy: { $ref: '#/components/schemas/Id' }
        editedAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    DocRequest:
      type: object
      required: [id, kind, title, content]
      properties:
        id: { $ref: '#/components/schemas/RandomId' }
        kind: { $ref: '#/components/schemas/DocKind' }
        title: { type: string, minLength: 1, maxLength: 60 }
        content: { $ref: '#/components/schemas/DocContent' }
    DocUpdate:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 60 }
        content: { $ref: '#/components/schemas/DocContent' }
        baseEditedAt:
          description: The editedAt of the version to replace. The update is refused if the current content is a later one of another user.
          allOf: [{ $ref: '#/components/schemas/Timestamp' }]

    # Socket.IO
    ServerEvents:
      type: object
      required: ['message:new', 'message:state', 'task:updated', 'feed:new', 'feed:read', 'doc:updated', typing, 'conversation:updated', 'conversation:removed', 'summary:updated', 'participant:read', 'member:updated', 'profile:updated', 'workspace:updated', 'workspace:removed', 'notification:new']
      properties:
        'message:new': { $ref: '#/components/schemas/Message' }
        'message:state':
          description: A message was edited, deleted or reacted to, or its doc was renamed.
          allOf: [{ $ref: '#/components/schemas/Message' }]
        'task:updated': { $ref: '#/components/schemas/Task' }
        'feed:new': { $ref: '#/components/schemas/FeedItem' }
        'feed:read': { $ref: '#/components/schemas/FeedReadEvent' }
        'doc:updated': { $ref: '#/components/schemas/Doc' }
        typing: { $ref: '#/components/schemas/TypingEvent' }
        'conversation:updated':
          description: It was created, or its name, participants or pin changed.
          allOf: [{ $ref: '#/components/schemas/Conversation' }]
        'conversation:removed':
          description: The user lost access to it, and to its task.
          allOf: [{ $ref: '#/components/schemas/ConversationReference' }]
        'summary:updated':
          description: The user read, muted or archived a conversation, or saved a message.
          allOf: [{ $ref: '#/components/schemas/ConversationSummary' }]
        'participant:read':
          description: Goes to the senders of the messages that were read.
          allOf: [{ $ref: '#/components/schemas/ReadReceiptEvent' }]
        'member:updated': { $ref: '#/components/schemas/Member' }
        'profile:updated': { $ref: '#/components/schemas/Profile' }
        'workspace:updated':
          description: Its name, its invitations or the user's membership changed.
          allOf: [{ $ref: '#/components/schemas/WorkspaceReference' }]
        'workspace:removed':
          description: The user is no longer a member.
          allOf: [{ $ref: '#/components/schemas/WorkspaceReference' }]
        'notification:new': { $ref: '#/components/schemas/Notification' }
    ClientEvents:
      type: object
      required: ['conversation:join', 'conversation:leave', typing]
      properties:
        'conversation:join':
          description: Subscribes to the conversation's typing events.
          allOf: [{ $ref: '#/components/schemas/ConversationReference' }]
        'conversation:leave': { $ref: '#/components/schemas/ConversationReference' }
        typing: { $ref: '#/components/schemas/ConversationReference' }
    ConversationReference:
      type: object
      required: [conversationId]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
    WorkspaceReference:
      type: object
      required: [workspaceId]
      properties:
        workspaceId: { $ref: '#/components/schemas/Id' }
    TypingEvent:
      type: object
      required: [conversationId, userId]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
    ReadReceiptEvent:
      type: object
      required: [conversationId, userId, lastReadAt]
      properties:
        conversationId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        lastReadAt: { $ref: '#/components/schemas/Timestamp' }
    FeedReadEvent:
      type: object
      required: [workspaceId, readAt]
      properties:
        workspaceId: { $ref: '#/components/schemas/Id' }
        feedItemId: { $ref: '#/components/schemas/Id' }
        createdUntil: { $ref: '#/components/schemas/Timestamp' }
        readAt: { $ref: '#/components/schemas/Timestamp' }
    Notification:
      type: object
      required: [title, body, data]
      properties:
        title: { type: string }
        body: { type: string }
        data: { $ref: '#/components/schemas/NotificationTarget' }
    NotificationTarget:
      type: object
      required: [workspaceId, conversationId]
      properties:
        workspaceId: { $ref: '#/components/schemas/Id' }
        conversationId: { $ref: '#/components/schemas/Id' }
        taskId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        actorId: { $ref: '#/components/schemas/Id' }
