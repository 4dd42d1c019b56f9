package apitest

import (
	"slices"

	"github.com/google/uuid"

	"baton/server/internal/openapi"
)

func buildStrokes(strokeCount, pointsPerStroke int) []openapi.Stroke {
	stroke := openapi.Stroke{Color: "orange", Width: 10, Points: slices.Repeat([][]int{{1000, 1600}}, pointsPerStroke)}
	return slices.Repeat([]openapi.Stroke{stroke}, strokeCount)
}

// buildDocRequest returns an empty sheet called "Budget", with the fields of each override.
func buildDocRequest(overrides ...object) object {
	return mergeObjects(object{"id": uuid.New(), "kind": "sheet", "title": "Budget", "content": object{"cells": object{}}}, overrides...)
}

func (u *testUser) sendSheet(conversationID uuid.UUID, cells object) openapi.Message {
	u.t.Helper()
	doc := buildDocRequest(object{"content": object{"cells": cells}})
	return decodeBody[openapi.Message](u.postMessage(conversationID, object{"doc": doc}))
}

func (u *testUser) sendWhiteboard(conversationID uuid.UUID) openapi.Message {
	u.t.Helper()
	doc := buildDocRequest(object{"kind": "whiteboard", "title": "Launch flow", "content": object{"strokes": buildStrokes(1, 1)}})
	return decodeBody[openapi.Message](u.postMessage(conversationID, object{"doc": doc}))
}

func formatDocPath(message openapi.Message) string {
	return "/docs/" + message.Doc.ID.String()
}

func (u *testUser) getDoc(message openapi.Message) openapi.Doc {
	u.t.Helper()
	return decodeBody[openapi.Doc](u.get(formatDocPath(message)))
}

func (u *testUser) saveCells(message openapi.Message, cells object) testResponse {
	u.t.Helper()
	return u.patch(formatDocPath(message), object{"content": object{"cells": cells}})
}

func (u *testUser) saveStrokes(message openapi.Message, strokes []openapi.Stroke, overrides ...object) testResponse {
	u.t.Helper()
	return u.patch(formatDocPath(message), mergeObjects(object{"content": object{"strokes": strokes}}, overrides...))
}

func (u *testUser) renameDoc(message openapi.Message, title string) testResponse {
	u.t.Helper()
	return u.patch(formatDocPath(message), object{"title": title})
}

func collectDocTitles(response testResponse) []string {
	response.t.Helper()
	return mapList(decodeBody[openapi.MessageResultPage](response).Messages, func(message openapi.Message) string { return message.Doc.Title })
}
