package openapi

import "baton/server/internal/model"

// ConvertDoc returns a doc, which every participant sees alike.
func ConvertDoc(doc model.Doc) Doc {
	return Doc{
		ID:             doc.ID,
		ConversationID: doc.ConversationID,
		MessageID:      doc.MessageID,
		Kind:           DocKind(doc.Kind),
		Title:          doc.Title,
		Content:        convertDocContent(doc),
		UpdatedBy:      doc.UpdatedBy,
		EditedAt:       Timestamp(doc.EditedAt),
		UpdatedAt:      Timestamp(doc.UpdatedAt),
	}
}

// ToModel returns the declared doc, or nil if the request has none.
func (r *DocRequest) ToModel() *model.Doc {
	if r == nil {
		return nil
	}
	return &model.Doc{ID: r.ID, Kind: model.DocKind(r.Kind), Title: r.Title, Content: *r.Content.ToModel()}
}

// ToModel returns the content, or nil if the request has none. An absent field stays nil.
func (c *DocContent) ToModel() *model.DocContent {
	if c == nil {
		return nil
	}
	content := model.DocContent{Cells: model.Cells(GetValue(c.Cells))}
	if c.Strokes != nil {
		content.Strokes = convertList(*c.Strokes, func(stroke Stroke) model.Stroke {
			return model.Stroke{Color: string(stroke.Color), Width: stroke.Width, Points: stroke.Points}
		})
	}
	return &content
}

func convertDocContent(doc model.Doc) DocContent {
	if doc.Kind == model.DocSheet {
		return DocContent{Cells: new(Cells(doc.Content.Cells))}
	}
	strokes := convertList(doc.Content.Strokes, func(stroke model.Stroke) Stroke {
		return Stroke{Color: PenColor(stroke.Color), Width: stroke.Width, Points: stroke.Points}
	})
	return DocContent{Strokes: &strokes}
}

func convertDocReference(message model.Message) *DocReference {
	if message.DocID == nil {
		return nil
	}
	return &DocReference{ID: *message.DocID, Title: message.DocTitle}
}
