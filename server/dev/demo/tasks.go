package demo

import (
	"baton/server/internal/model"
	"baton/server/internal/service"
)

// loadCurrentTasks creates the tasks that have no card; the chats create the others.
func (s *script) loadCurrentTasks() {
	s.loadOverdueTask()
	s.loadSentTasks()
	s.loadReceivedTasks()
	s.loadWatchedTasks()
	s.loadEndedTasks()
}

func (s *script) loadOverdueTask() {
	s.setDaysAgo(9, 9, 30)
	lease := s.createTask(task{
		title:       "Renew the office lease",
		description: "Three more years at the current rate if possible. Ask for a break clause after 18 months and two extra parking spaces.",
		creator:     s.lena, assignee: s.tom, watchers: []user{s.priya}, deadline: s.getLocalTime(-1, 17, 0),
	})
	s.setDaysAgo(9, 11, 5)
	s.acceptTask(lease)
	s.sendText(lease.conversationID, s.tom, "I’m meeting the landlord this week.")
	s.sendText(lease.conversationID, s.lena, "Good. The break clause matters more than the parking.")
	s.setDaysAgo(3, 15, 45)
	s.setProgress(lease, 50)
	s.markRead(lease.conversationID, s.priya)
	s.setMinutesAgo(130)
	s.sendText(lease.conversationID, s.tom, "Sorry this is late. They’ve agreed to the break clause.")
	s.sendText(lease.conversationID, s.tom, "Their lawyer is sending the final draft tonight.")
}

func (s *script) loadSentTasks() {
	s.setDaysAgo(8, 8, 45)
	pricing := s.createTask(task{
		title:       "Redesign the pricing page",
		description: "Three plans side by side, with the yearly discount visible without a click.",
		creator:     s.lena, assignee: s.yuki, watchers: []user{s.marcus}, deadline: s.getLocalTime(3, 9, 0),
	})
	s.setDaysAgo(7, 8, 10)
	s.setProgress(pricing, 25)
	s.setDaysAgo(1, 10, 20)
	s.setProgress(pricing, 75)
	draft := s.sendText(pricing.conversationID, s.yuki, "Desktop is finished: https://example.com/designs/pricing. Only the phone layout is left.")
	s.addReactions(draft, "😍", s.lena, s.marcus)
	s.markRead(pricing.conversationID, s.lena, s.marcus)

	s.setDaysAgo(4, 13, 0)
	quotes := s.createTask(task{
		title:   "Collect three quotes for the new warehouse shelving",
		creator: s.lena, assignee: s.priya, deadline: s.getLocalTime(10, 12, 0),
	})
	s.setDaysAgo(2, 7, 50)
	s.setProgress(quotes, 25)

	s.setDaysAgo(2, 16, 30)
	s.createTask(task{title: "Update the travel policy", creator: s.lena, assignee: s.tom})
}

func (s *script) loadReceivedTasks() {
	s.setDaysAgo(6, 15, 20)
	plan := s.createTask(task{
		title:       "Review the hiring plan",
		description: "Two sales roles and one designer. Does the timing fit the budget?",
		creator:     s.marcus, assignee: s.lena, deadline: s.getLocalTime(2, 18, 0),
	})
	s.setDaysAgo(4, 9, 40)
	s.setProgress(plan, 50)
	s.setDaysAgo(2, 15, 5)
	update := service.TaskUpdate{Deadline: &model.Deadline{UTC: s.getLocalTime(5, 18, 0), Zone: s.marcus.Timezone}}
	s.recordOutcome(s.services.Tasks.UpdateTask(s.ctx, s.marcus.newCommand(), plan.id, update))
	s.sendText(plan.conversationID, s.marcus, "The board meeting moved, so there’s no rush.")
	s.markRead(plan.conversationID, s.lena)

	s.setDaysAgo(3, 8, 30)
	agenda := s.createTask(task{title: "Outline the offsite agenda", creator: s.lena, assignee: s.lena, deadline: s.getLocalTime(14, 18, 0)})
	s.setProgress(agenda, 25)

	s.setDaysAgo(2, 9, 15)
	s.createTask(task{title: "Choose the photos for the careers page", creator: s.yuki, assignee: s.lena, deadline: s.getLocalTime(7, 10, 0)})

	s.setMinutesAgo(18)
	s.createTask(task{
		title:       "Approve the vendor contract",
		description: "Payment terms are now 45 days. Nothing else changed since your last read.",
		creator:     s.priya, assignee: s.lena, deadline: s.getLocalTime(1, 12, 0),
	})
}

func (s *script) loadWatchedTasks() {
	s.setDaysAgo(5, 14, 40)
	checklist := s.createTask(task{
		title:   "Launch checklist",
		creator: s.marcus, assignee: s.tom, watchers: []user{s.lena, s.yuki}, deadline: s.getLocalTime(2, 17, 0),
	})
	s.setDaysAgo(3, 11, 30)
	s.setProgress(checklist, 50)
	s.sendSheet(checklist.conversationID, s.tom, "Budget", budgetRows)
	s.sendText(checklist.conversationID, s.tom, "Everything from the kickoff is on the list now.")
	s.markRead(checklist.conversationID, s.lena, s.marcus, s.yuki)
	s.setMinutesAgo(65)
	s.sendText(checklist.conversationID, s.tom, s.lena.formatMention()+" can you check row 4?")

	s.setDaysAgo(16, 7, 30)
	labels := s.createTask(task{title: "Translate the shipping labels", creator: s.priya, assignee: s.yuki, watchers: []user{s.lena}})
	s.setDaysAgo(14, 9, 0)
	s.completeTask(labels)
	s.rateTask(labels, 5, "")
}

func (s *script) loadEndedTasks() {
	s.setDaysAgo(7, 10, 0)
	invoices := s.createTask(task{title: "Chase the unpaid invoices", creator: s.lena, assignee: s.priya, deadline: s.getLocalTime(-2, 18, 0)})
	s.setDaysAgo(3, 12, 10)
	s.completeTask(invoices)
	s.sendText(invoices.conversationID, s.priya, "All seven are paid.")
	s.markRead(invoices.conversationID, s.lena)

	s.setDaysAgo(4, 14, 15)
	webinar := s.createTask(task{title: "Host the customer webinar", creator: s.lena, assignee: s.marcus, deadline: s.getLocalTime(8, 17, 0)})
	s.setDaysAgo(2, 17, 10)
	s.performAction(webinar, s.marcus, model.TaskAction{Type: model.ActionDecline, Reason: "I’m visiting a client in Chicago that whole week."})

	s.setDaysAgo(12, 9, 20)
	brochures := s.createTask(task{title: "Reprint the old brochures", creator: s.lena, assignee: s.yuki})
	s.setDaysAgo(10, 8, 55)
	s.sendText(brochures.conversationID, s.lena, "Let’s wait for the new prices instead.")
	s.performAction(brochures, s.lena, model.TaskAction{Type: model.ActionCancel})
	s.markRead(brochures.conversationID, s.yuki)
}
