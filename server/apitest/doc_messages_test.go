package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestDocEventPrecedesItsMessage(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch team", team.ben, team.cai)
	socket := team.ben.connectSocket()

	team.ana.sendWhiteboard(groupID)

	assert.Equal(t, []string{"doc:updated", "message:new"}, socket.takeEventNames())
}

func TestMessageCannotHoldADocAndABody(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	response := team.ana.postMessage(team.ana.createDirectChat(team.ben), object{"doc": buildDocRequest(), "body": "Hi"})

	response.requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
}

func TestDocIDCannotBeReused(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{})

	response := team.cai.postMessage(team.cai.createDirectChat(team.ben), object{"doc": buildDocRequest(object{"id": sheet.Doc.ID})})

	response.requireRefusal(http.StatusConflict, "id_conflict")
}

func TestRenameReachesTheMessageAndItsQuotes(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	sheet := team.ana.sendSheet(chatID, object{})
	team.ana.postMessage(chatID, object{"body": "Look", "replyToMessageId": sheet.ID}).requireSuccess()
	socket := team.ana.connectSocket()

	team.ben.renameDoc(sheet, " Q1\nforecast ").requireSuccess()

	expected := &openapi.DocReference{ID: sheet.Doc.ID, Title: "Q1 forecast"}
	assert.Equal(t, expected, takePayloads[openapi.Message](socket, "message:state")[0].Doc)
	assert.Equal(t, expected, team.ana.listMessages(chatID, "").Messages[1].ReplyTo.Doc)
}

func TestSearchFindsADocByItsCurrentTitle(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{})

	team.ana.renameDoc(sheet, "Prévisions").requireSuccess()

	assert.Equal(t, []string{"Prévisions"}, collectDocTitles(team.ben.get(team.ben.formatWorkspacePath("/messages?query=previsions"))))
	assert.Empty(t, team.ben.searchBodies("budget"))
}

func TestForwardedDocIsAnIndependentCopy(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	source := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{"0,0": "Region"})
	forwarded := decodeBody[openapi.Message](team.ben.forwardMessage(source, team.ben.createDirectChat(team.cai)))

	team.cai.saveCells(forwarded, object{"0,1": "Jan"}).requireSuccess()

	assert.Equal(t, &openapi.Cells{"0,0": "Region"}, team.ben.getDoc(source).Content.Cells)
	assert.Equal(t, &openapi.Cells{"0,0": "Region", "0,1": "Jan"}, team.ben.getDoc(forwarded).Content.Cells)
}

func TestDeletingAMessageErasesItsDoc(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{"0,0": "Region"})

	deleted := decodeBody[openapi.Message](team.ana.deleteMessage(sheet))

	assert.Nil(t, deleted.Doc)
	assert.Empty(t, team.queryText("SELECT title FROM docs"))
	assert.Equal(t, []string{""}, team.queryText("SELECT doc_title || search_text FROM messages"))
	team.ben.saveCells(sheet, object{"0,0": "x"}).requireRefusal(http.StatusNotFound, "not_found")
}

func TestCatchUpReturnsOnlyTheDocsThatChanged(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	sheet := team.ana.sendSheet(chatID, object{})
	board := team.ana.sendWhiteboard(chatID)
	saved := decodeBody[openapi.Doc](team.ana.saveCells(sheet, object{"0,0": "Region"}))

	changes := team.ben.listChanges(chatID, board.CreatedAt, 100)

	assert.Equal(t, []openapi.Doc{saved}, changes.Docs)
	assert.Empty(t, changes.Messages)
}

func TestCatchUpPageEndsAfterFiveDocs(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	since := team.ana.sendText(chatID, "Hello").CreatedAt
	var sheets []openapi.Message
	for range 6 {
		sheets = append(sheets, team.ana.sendSheet(chatID, object{}))
	}

	first := team.ben.listChanges(chatID, since, 100)
	second := team.ben.listChanges(chatID, first.SyncedAt, 100)

	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	assert.Equal(t, mapList(sheets[:5], team.ben.getDoc), first.Docs)
	assert.Equal(t, mapList(sheets[5:], team.ben.getDoc), second.Docs)
	assert.Equal(t, sheets, append(first.Messages, second.Messages...))
}

func TestSharedDocsAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.sendText(chatID, "Hello")
	team.ana.sendSheet(chatID, object{})
	team.ana.sendWhiteboard(chatID)
	team.ana.deleteMessage(team.ana.sendWhiteboard(chatID)).requireSuccess()

	titles := collectDocTitles(team.ben.get(fmt.Sprintf("/conversations/%s/shared-items?category=docs", chatID)))

	assert.Equal(t, []string{"Launch flow", "Budget"}, titles)
}

func TestPushDescribesANewDoc(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)

	team.ana.sendWhiteboard(chatID)
	team.ana.sendSheet(chatID, object{})

	assert.Equal(t, []string{"Ana · Whiteboard “Launch flow”", "Ana · Sheet “Budget”"}, team.ben.listPushTexts())
}

func TestDocEditSendsNoPush(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{})

	team.ana.saveCells(sheet, object{"0,0": "Region"}).requireSuccess()

	assert.Equal(t, []string{"Ana · Sheet “Budget”"}, team.ben.listPushTexts())
}
