package samples

import "fmt"

// BuildPDF returns a document of one page. title and text must be ASCII without parentheses.
func BuildPDF(title, text string) []byte {
	page := fmt.Sprintf("BT /F1 24 Tf 72 760 Td (%s) Tj /F1 12 Tf 0 -36 Td (%s) Tj ET", title, text)
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(page), page),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
	}
	content := []byte("%PDF-1.4\n")
	crossReferences := fmt.Appendf(nil, "xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		crossReferences = fmt.Appendf(crossReferences, "%010d 00000 n \n", len(content))
		content = fmt.Appendf(content, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return fmt.Appendf(content, "%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n", crossReferences, len(objects)+1, len(content))
}
