package apitest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestConcurrentEditsOfDifferentCellsAreAllKept(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{})
	expected := openapi.Cells{}
	var requests []func() testResponse
	for columnIndex, user := range []*testUser{team.ana, team.ben} {
		for rowIndex := range 8 {
			key := fmt.Sprintf("%d,%d", rowIndex, columnIndex)
			expected[key] = user.id.String()
			requests = append(requests, func() testResponse { return user.saveCells(sheet, object{key: user.id}) })
		}
	}

	runConcurrently(requests...)

	assert.Equal(t, &expected, team.ana.getDoc(sheet).Content.Cells)
}

func TestEmptyTextClearsACell(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{"0,0": "Region", "0,1": "", "0,2": "Total"})

	team.ben.saveCells(sheet, object{"0,0": ""}).requireSuccess()

	assert.Equal(t, &openapi.Cells{"0,2": "Total"}, team.ana.getDoc(sheet).Content.Cells)
}

func TestCellTextIsStoredAsTyped(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{})

	team.ben.saveCells(sheet, object{"49,19": " two\nlines "}).requireSuccess()

	assert.Equal(t, &openapi.Cells{"49,19": " two\nlines "}, team.ana.getDoc(sheet).Content.Cells)
}

func TestRepeatedClientIDDoesNotOverwriteALaterEdit(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{})
	path, update := addClientID(formatDocPath(sheet)), object{"content": object{"cells": object{"0,0": "first"}}}
	team.ana.patch(path, update).requireSuccess()
	team.ben.saveCells(sheet, object{"0,0": "second"}).requireSuccess()

	repeated := decodeBody[openapi.Doc](team.ana.patch(path, update))

	assert.Equal(t, &openapi.Cells{"0,0": "second"}, repeated.Content.Cells)
}

func TestLastWhiteboardSaveWins(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	board := team.ana.sendWhiteboard(team.ana.createDirectChat(team.ben))

	team.ben.saveStrokes(board, buildStrokes(0, 0)).requireSuccess()

	saved := team.ana.getDoc(board)
	assert.Equal(t, openapi.DocContent{Strokes: &[]openapi.Stroke{}}, saved.Content)
	assert.Equal(t, team.ben.id, saved.UpdatedBy)
}

func TestWhiteboardSaveReachesOnlyParticipants(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	board := team.ana.sendWhiteboard(team.ana.createDirectChat(team.ben))
	participantSocket, otherSocket := team.ana.connectSocket(), team.cai.connectSocket()

	team.ben.saveStrokes(board, buildStrokes(0, 0)).requireSuccess()

	assert.Equal(t, []openapi.Doc{team.ana.getDoc(board)}, takePayloads[openapi.Doc](participantSocket, "doc:updated"))
	assert.Empty(t, otherSocket.takeEventNames())
}

func TestSaveWithABaseIsRefusedAfterAnotherUsersSave(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	board := team.ana.sendWhiteboard(team.ana.createDirectChat(team.ben))
	base := object{"baseEditedAt": team.ben.getDoc(board).EditedAt}
	team.ana.saveStrokes(board, buildStrokes(2, 1)).requireSuccess()
	team.ben.renameDoc(board, "Plan").requireSuccess()

	team.ben.saveStrokes(board, buildStrokes(3, 1), base).requireRefusal(http.StatusConflict, "doc_changed")

	assert.Equal(t, buildStrokes(2, 1), *team.ben.getDoc(board).Content.Strokes)
}

func TestSaveWithABaseIgnoresRenamesAndOwnSaves(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	board := team.ana.sendWhiteboard(team.ana.createDirectChat(team.ben))
	base := object{"baseEditedAt": team.ben.getDoc(board).EditedAt}
	team.ana.renameDoc(board, "Plan").requireSuccess()

	team.ben.saveStrokes(board, buildStrokes(2, 1), base).requireSuccess()
	team.ben.saveStrokes(board, buildStrokes(3, 1), base).requireSuccess()
}

func TestWhiteboardHoldsUpTo2000StrokesAnd50000Points(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	board := team.ana.sendWhiteboard(team.ana.createDirectChat(team.ben))

	team.ana.saveStrokes(board, buildStrokes(2000, 25)).requireSuccess()
	team.ana.saveStrokes(board, buildStrokes(2001, 1)).requireRefusal(http.StatusUnprocessableEntity, "doc_too_large")
	team.ana.saveStrokes(board, buildStrokes(1, 50_001)).requireRefusal(http.StatusUnprocessableEntity, "doc_too_large")
}

func TestWhiteboardRefusesInvalidContent(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	board := team.ana.sendWhiteboard(team.ana.createDirectChat(team.ben))

	for _, point := range [][]int{{1001, 0}, {0, 1601}, {-1, 0}, {5}, {}} {
		strokes := []openapi.Stroke{{Color: "ink", Width: 1, Points: [][]int{point}}}
		team.ana.saveStrokes(board, strokes).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
	}
	team.ana.saveCells(board, object{"0,0": "x"}).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
	team.ana.patch(formatDocPath(board), object{"content": object{}}).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")

	assert.Equal(t, buildStrokes(1, 1), *team.ana.getDoc(board).Content.Strokes)
}

func TestSheetRefusesInvalidContent(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{})

	for _, key := range []string{"50,0", "0,20", "-1,0", "01,0", "+1,0", "1, 2", "1", "1,2,3", "A1"} {
		team.ana.saveCells(sheet, object{"0,0": "x", key: "x"}).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
	}
	team.ana.saveStrokes(sheet, buildStrokes(1, 1)).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")

	assert.Equal(t, &openapi.Cells{}, team.ana.getDoc(sheet).Content.Cells)
}

func TestCellHoldsUpTo500CodePoints(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{})

	team.ana.saveCells(sheet, object{"0,0": strings.Repeat("😀", 500)}).requireSuccess()
	team.ana.saveCells(sheet, object{"0,0": strings.Repeat("x", 501)}).requireRefusal(http.StatusUnprocessableEntity, "text_too_long")
}

func TestDocTitleHas1To60Characters(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	sheet := team.ana.sendSheet(chatID, object{})

	team.ana.postMessage(chatID, object{"doc": buildDocRequest(object{"title": " "})}).requireRefusal(http.StatusUnprocessableEntity, "text_required")
	team.ana.renameDoc(sheet, " ").requireRefusal(http.StatusUnprocessableEntity, "text_required")
	team.ana.renameDoc(sheet, strings.Repeat("x", 61)).requireRefusal(http.StatusUnprocessableEntity, "text_too_long")
}

func TestDocRequiresParticipation(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch team", team.ben, team.cai)
	sheet := team.cai.sendSheet(groupID, object{})

	team.ana.removeParticipant(groupID, team.cai).requireSuccess()

	team.cai.get(formatDocPath(sheet)).requireRefusal(http.StatusForbidden, "not_participant")
	team.cai.saveCells(sheet, object{"0,0": "x"}).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestDocOfAReadOnlyChatCannotBeChanged(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sheet := team.ana.sendSheet(team.ana.createDirectChat(team.ben), object{})

	team.ana.removeMember(team.ben).requireSuccess()

	team.ana.saveCells(sheet, object{"0,0": "x"}).requireRefusal(http.StatusConflict, "conversation_read_only")
}
