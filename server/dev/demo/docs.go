package demo

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/service"
)

var forecastRows = [][]string{
	{"Region", "Jan", "Feb", "Mar"},
	{"Europe", "420", "465", "510"},
	{"Americas", "380", "410", "455"},
	{"Asia", "215", "260", "300"},
}

var budgetRows = [][]string{
	{"Item", "Planned", "Spent", "Owner"},
	{"Press kit", "€1,200", "€1,150", "Marcus"},
	{"Photos", "€2,400", "€2,400", "Yuki"},
	{"Courier", "€600", "€840", "Priya"},
	{"Launch party", "€3,000", "", "Tom"},
}

var launchFlowStrokes = []model.Stroke{
	buildStroke("ink", 135, 215, 290, 203, 440, 211, 452, 212, 454, 226, 462, 310, 457, 390, 456, 403, 442, 405, 290, 414,
		146, 407, 133, 406, 131, 392, 125, 310, 135, 215),
	buildStroke("ink", 194, 288, 290, 286, 380, 288),
	buildStroke("ink", 194, 340, 308, 339),
	buildStroke("orange", 472, 314, 560, 312, 645, 350, 705, 440, 718, 572),
	buildStroke("orange", 677, 524, 712, 570, 718, 577, 723, 569, 753, 520),
	buildStroke("blue", 720, 616, 640, 618, 570, 670, 550, 760, 590, 845, 690, 884, 790, 870, 860, 805, 866, 715, 810, 638, 692, 610),
	buildStroke("green", 652, 750, 690, 790, 697, 797, 704, 789, 785, 698),
	buildStroke("orange", 570, 847, 470, 875, 375, 950, 324, 1064),
	buildStroke("orange", 302, 1002, 319, 1058, 322, 1068, 330, 1062, 380, 1026),
	buildStroke("ink", 145, 1121, 330, 1111, 505, 1119, 518, 1120, 520, 1133, 527, 1210, 519, 1286, 518, 1298, 504, 1299, 330, 1309,
		157, 1299, 144, 1298, 142, 1285, 137, 1210, 145, 1121),
	buildStroke("ink", 215, 1212, 246, 1176, 306, 1250, 352, 1176, 396, 1246, 426, 1212),
}

// buildStroke takes the x and the y of each point in turn.
func buildStroke(color string, coordinates ...int) model.Stroke {
	return model.Stroke{Color: color, Width: 10, Points: slices.Collect(slices.Chunk(coordinates, 2))}
}

func (s *script) sendWhiteboard(conversationID uuid.UUID, sender user, title string, strokes []model.Stroke) {
	doc := model.Doc{ID: uuid.New(), Kind: model.DocWhiteboard, Title: title, Content: model.DocContent{Strokes: strokes}}
	s.sendMessage(conversationID, sender, service.SendMessageInput{Doc: &doc})
}

func (s *script) sendSheet(conversationID uuid.UUID, sender user, title string, rows [][]string) {
	cells := model.Cells{}
	for rowIndex, row := range rows {
		for columnIndex, text := range row {
			cells[fmt.Sprintf("%d,%d", rowIndex, columnIndex)] = text
		}
	}
	doc := model.Doc{ID: uuid.New(), Kind: model.DocSheet, Title: title, Content: model.DocContent{Cells: cells}}
	s.sendMessage(conversationID, sender, service.SendMessageInput{Doc: &doc})
}
