package model

import (
	"maps"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
)

// DocKind is the type of a doc, and the kind of its message.
type DocKind string

// The doc kinds.
const (
	DocWhiteboard DocKind = "whiteboard"
	DocSheet      DocKind = "sheet"
)

// The limits that the contract's schemas cannot express.
const (
	whiteboardWidth  = 1000
	maxStrokeCount   = 2000
	maxPointCount    = 50_000
	sheetRowCount    = 50
	sheetColumnCount = 20
)

// Doc is a whiteboard or a sheet. It belongs to one message, whose conversation's lock guards it.
type Doc struct {
	ID             uuid.UUID
	ConversationID uuid.UUID
	MessageID      uuid.UUID
	Kind           DocKind
	Title          string
	Content        DocContent `gorm:"serializer:json"`
	// UpdatedBy and EditedAt describe the last change of Content. A rename advances only UpdatedAt.
	UpdatedBy uuid.UUID
	EditedAt  time.Time
	UpdatedAt time.Time
}

// DocContent holds a whiteboard's strokes or a sheet's cells. The other field is nil.
type DocContent struct {
	Strokes []Stroke `json:"strokes,omitzero"`
	Cells   Cells    `json:"cells,omitzero"`
}

// Stroke is one freehand line. Each point is an x and a y.
type Stroke struct {
	Color  string  `json:"color"`
	Width  int     `json:"width"`
	Points [][]int `json:"points"`
}

// Cells maps "row,column", counted from 0, to a cell's text.
type Cells map[string]string

// ApplyContent replaces a whiteboard's strokes, or merges cells into a sheet. An empty text clears its cell.
func (d *Doc) ApplyContent(content DocContent) error {
	switch {
	case d.Kind == DocWhiteboard && content.Strokes != nil && content.Cells == nil:
		d.Content = content
		return validateStrokes(content.Strokes)
	case d.Kind == DocSheet && content.Cells != nil && content.Strokes == nil:
		cells := Cells{}
		maps.Copy(cells, d.Content.Cells)
		maps.Copy(cells, content.Cells)
		maps.DeleteFunc(cells, func(_, text string) bool { return text == "" })
		d.Content.Cells = cells
		return validateCellKeys(content.Cells)
	}
	return NewFieldError(CodeInvalidRequest, "content", "content must hold strokes for a whiteboard or cells for a sheet: kind=%s", d.Kind)
}

// CheckNotEditedSince refuses a write that would replace content which another user saved after baseEditedAt.
func (d *Doc) CheckNotEditedSince(baseEditedAt *time.Time, userID uuid.UUID) error {
	if baseEditedAt != nil && d.EditedAt.After(*baseEditedAt) && d.UpdatedBy != userID {
		return NewError(CodeDocChanged, "another user edited the doc after baseEditedAt: docId=%s", d.ID)
	}
	return nil
}

// SetDoc makes the message a whiteboard or sheet message. Search finds it by the doc's title.
func (m *Message) SetDoc(doc Doc) {
	m.Kind, m.DocID, m.DocTitle, m.SearchText = MessageKind(doc.Kind), &doc.ID, doc.Title, FoldSearchText(doc.Title)
}

func validateStrokes(strokes []Stroke) error {
	const field = "content.strokes"
	pointCount := 0
	for _, stroke := range strokes {
		pointCount += len(stroke.Points)
		for _, point := range stroke.Points {
			if point[0] > whiteboardWidth {
				return NewFieldError(CodeInvalidRequest, field, "x must be at most %d: x=%d", whiteboardWidth, point[0])
			}
		}
	}
	if len(strokes) > maxStrokeCount || pointCount > maxPointCount {
		return NewFieldError(CodeDocTooLarge, field, "a whiteboard must have at most %d strokes and %d points: strokeCount=%d pointCount=%d",
			maxStrokeCount, maxPointCount, len(strokes), pointCount)
	}
	return nil
}

func validateCellKeys(cells Cells) error {
	for key := range cells {
		row, column, _ := strings.Cut(key, ",")
		if !isIndexBelow(row, sheetRowCount) || !isIndexBelow(column, sheetColumnCount) {
			return NewFieldError(CodeInvalidRequest, "content.cells", "key must be row,column within %d rows and %d columns: key=%.20q",
				sheetRowCount, sheetColumnCount, key)
		}
	}
	return nil
}

// isIndexBelow accepts only the canonical decimal form, so that a cell has one key.
func isIndexBelow(text string, count int) bool {
	index, err := strconv.Atoi(text)
	return err == nil && index >= 0 && index < count && strconv.Itoa(index) == text
}
