package apitest

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"
)

// contractOperation is an operation with its position in the contract.
type contractOperation struct {
	*openapi3.Operation
	method, path string
}

var operationsByID = indexOperations()

func indexOperations() map[string]contractOperation {
	operations := map[string]contractOperation{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[operation.OperationID] = contractOperation{Operation: operation, method: method, path: path}
		}
	}
	return operations
}

// operationRequest is a valid request for one operation.
type operationRequest struct {
	// pathParams overrides the defaults, which address the fixture's task and its content.
	pathParams object
	query      string
	body       object
}

func (f *accessFixture) sendOperation(caller *testUser, operationID string, request operationRequest) testResponse {
	caller.t.Helper()
	content, err := json.Marshal(request.body)
	require.NoError(caller.t, err)
	return f.sendOperationBytes(caller, operationID, request, content)
}

// sendOperationBytes sends content instead of request.body, if the operation takes a body.
func (f *accessFixture) sendOperationBytes(caller *testUser, operationID string, request operationRequest, content []byte) testResponse {
	caller.t.Helper()
	operation := operationsByID[operationID]
	path := addClientID(operation.path) + "&" + request.query
	pathParams := mergeObjects(object{
		"workspaceId": f.task.WorkspaceID, "taskId": f.task.ID, "conversationId": f.task.ConversationID, "userId": f.otherWatcher.id,
		"messageId": f.message.ID, "attachmentId": f.file.Attachment.ID, "docId": f.sheet.Doc.ID, "invitationId": f.invitationID,
	}, request.pathParams)
	for name, value := range pathParams {
		path = strings.Replace(path, "{"+name+"}", fmt.Sprint(value), 1)
	}
	switch {
	case operation.RequestBody == nil:
		return caller.sendBytes(operation.method, path, "", nil)
	case operation.getJSONSchema() == nil:
		return caller.sendBytes(operation.method, path, "application/octet-stream", content)
	default:
		return caller.sendBytes(operation.method, path, "application/json", content)
	}
}

// getJSONSchema returns nil unless the operation takes a JSON body.
func (o contractOperation) getJSONSchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}
