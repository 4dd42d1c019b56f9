package demo

// ratedTask is a task that was completed and rated daysAgo days ago.
type ratedTask struct {
	daysAgo           int
	title             string
	creator, assignee user
	stars             int
	comment           string
}

// lateStars is the highest score of a task that the history shows as completed after its deadline.
const lateStars = 3

func (s *script) loadTaskHistory() {
	history := []ratedTask{
		{172, "Renew the liability insurance", s.priya, s.lena, 4, ""},
		{161, "Compare payroll providers", s.marcus, s.lena, 4, "Clear comparison, thanks."},
		{155, "Photograph the new product line", s.lena, s.yuki, 5, "The close-ups are beautiful."},
		{149, "Write the onboarding checklist", s.tom, s.lena, 3, "Useful, but the new hires had already started."},
		{140, "Negotiate the courier rates", s.priya, s.lena, 5, "Twelve percent off. Brilliant."},
		{133, "Clean up the CRM contacts", s.lena, s.marcus, 4, ""},
		{126, "Order laptops for the new hires", s.tom, s.lena, 4, ""},
		{117, "Review the brand guidelines", s.yuki, s.lena, 5, "Your notes made it much easier to read."},
		{110, "Count the warehouse stock", s.lena, s.priya, 5, "Not a single mismatch."},
		{103, "Prepare the board slides", s.marcus, s.lena, 4, ""},
		{94, "Update the supplier list", s.priya, s.lena, 4, ""},
		{88, "Fix the meeting room booking", s.lena, s.tom, 3, "It works now. Tell me earlier if you’re blocked."},
		{81, "Interview the support candidates", s.tom, s.lena, 5, ""},
		{72, "Sign off the packaging proofs", s.yuki, s.lena, 5, "You caught the barcode error just in time."},
		{66, "Write the customer case study", s.lena, s.marcus, 5, ""},
		{59, "Close the monthly books", s.priya, s.lena, 4, ""},
		{51, "Plan the support rota", s.tom, s.lena, 5, "Fair to every time zone."},
		{44, "Design the newsletter template", s.marcus, s.yuki, 5, ""},
		{38, "Approve the campaign budget", s.marcus, s.lena, 5, ""},
		{31, "Set up the returns process", s.lena, s.priya, 4, "Solid. Let’s shorten the form next."},
		{25, "Answer the auditor’s questions", s.priya, s.lena, 5, "Calm and thorough, as always."},
		{18, "Service the office air conditioning", s.lena, s.tom, 5, ""},
		{13, "Review the partner agreement", s.marcus, s.lena, 4, ""},
		{6, "Proofread the launch page", s.yuki, s.lena, 5, "Fast and precise. Thank you!"},
		{1, "Book the offsite venue", s.priya, s.lena, 5, "A lake view, and under budget!"},
	}
	for _, entry := range history {
		s.loadRatedTask(entry)
	}
}

func (s *script) loadRatedTask(entry ratedTask) {
	deadline := s.getLocalTime(-entry.daysAgo, 18, 0)
	if entry.stars <= lateStars {
		deadline = deadline.AddDate(0, 0, -2)
	}
	s.setDaysAgo(entry.daysAgo+5, 10, 10)
	created := s.createTask(task{title: entry.title, creator: entry.creator, assignee: entry.assignee, deadline: deadline})
	s.setDaysAgo(entry.daysAgo+5, 14, 25)
	s.acceptTask(created)
	s.setDaysAgo(entry.daysAgo+1, 16, 40)
	s.completeTask(created)
	s.setDaysAgo(entry.daysAgo, 9, 5)
	s.rateTask(created, entry.stars, entry.comment)
}
