package demo

import "baton/server/internal/service"

func (s *script) loadDirectChats() {
	s.loadChatWithMarcus()
	s.loadChatWithYuki()
	s.loadChatWithPriya()
	s.loadChatWithTom()
}

func (s *script) loadGroups() {
	s.loadLaunchGroup()
	s.loadMutedGroup()
	s.loadFinanceGroup()
	s.loadArchivedGroup()
}

func (s *script) loadChatWithMarcus() {
	s.setDaysAgo(4, 15, 10)
	chat := s.createDirectChat(s.lena, s.marcus)
	s.sendText(chat, s.lena, "The board wants the forecast earlier this time. Can you manage?")
	s.sendText(chat, s.marcus, "Sure. I’m only waiting for two renewals.")
	forecast := s.createTask(task{
		title: "Send the Q1 forecast", creator: s.lena, assignee: s.marcus,
		deadline: s.getLocalTime(1, 9, 0), cardConversationID: chat,
	})
	s.acceptTask(forecast)

	s.setMinutesAgo(14)
	s.sendText(chat, s.marcus, "Morning! The client moved the kickoff forward.")
	s.sendText(chat, s.lena, "Then we need the brief a day earlier.")
	s.sendText(chat, s.marcus, "I can take it.")
	s.createTask(task{
		title: "Draft brief", creator: s.lena, assignee: s.marcus,
		deadline: s.getLocalTime(1, 18, 0), cardConversationID: chat,
	})
	s.markRead(chat, s.lena)
	s.sendText(chat, s.marcus, "Got it. I’ll finish the forecast first.")
	s.setMinutesAgo(3)
	s.sendSheet(forecast.conversationID, s.marcus, "Q1 forecast", forecastRows)
	s.setMinutesAgo(2)
	s.completeTask(forecast)
}

func (s *script) loadChatWithYuki() {
	s.setMinutesAgo(282)
	chat := s.createDirectChat(s.lena, s.yuki)
	question := s.sendText(chat, s.lena, "How do we say “free shipping” on the Japanese page?")
	answer := s.sendReply(chat, s.yuki, question, "送料無料. I’ve already put it in the banner.")
	s.addReactions(answer, "🙏", s.lena)
	s.sendText(chat, s.lena, "Perfect, thank you!")
	s.markRead(chat, s.yuki)
}

func (s *script) loadChatWithPriya() {
	s.setDaysAgo(1, 11, 35)
	chat := s.createDirectChat(s.priya, s.lena)
	s.sendText(chat, s.priya, "The vendor came back with 45 days instead of 30.")
	s.sendPDF(chat, s.priya, "Vendor agreement", "Payment is due 45 days after delivery.")
	s.sendVoice(chat, s.priya, 12)
	s.sendText(chat, s.lena, "That’s better than I hoped. Any catch?")
	terms := s.sendText(chat, s.priya, "A minimum order of 400 units per quarter. We averaged 620 last year.")
	s.addReactions(terms, "👍", s.lena)
	s.saveMessage(terms, s.lena)
	s.markRead(chat, s.lena)
}

func (s *script) loadChatWithTom() {
	s.setDaysAgo(3, 16, 5)
	chat := s.createDirectChat(s.tom, s.lena)
	notice := s.sendText(chat, s.tom, "The electrician comes next week, between 8 and 9.")
	s.recordOutcome(s.services.Messages.EditMessage(s.ctx, s.tom.newCommand(), notice, "The electrician comes next week, between 9 and 10."))
	s.sendText(chat, s.lena, "Does anyone need to be there?")
	deletedMessageID := s.sendText(chat, s.tom, "Milk, eggs, basil")
	s.recordOutcome(s.services.Messages.DeleteMessage(s.ctx, s.tom.newCommand(), deletedMessageID))
	s.sendText(chat, s.tom, "No, reception will let them in.")
	s.markRead(chat, s.lena)
}

func (s *script) loadLaunchGroup() {
	s.setDaysAgo(6, 14, 0)
	group := s.createGroup("Launch team", s.lena, s.marcus, s.priya, s.tom, s.yuki)
	launchDay := s.getLocalTime(4, 10, 0).Format("Monday, 2 January")
	announcement := s.sendText(group, s.lena, "Launch is on "+launchDay+" at 10:00 Berlin time")
	s.recordOutcome(s.services.Conversations.SetPinnedMessage(s.ctx, s.lena.newCommand(), group, &announcement))
	s.addReactions(announcement, "🚀", s.marcus, s.priya, s.tom, s.yuki)
	s.sendText(group, s.marcus, "That’s 4 a.m. for me. I’ll bring the coffee.")
	s.sendWhiteboard(group, s.yuki, "Launch flow", launchFlowStrokes)

	s.setDaysAgo(1, 9, 40)
	s.sendText(group, s.yuki, "The product photos are retouched and ready.")
	s.sendPhoto(group, s.yuki, "product-photo.jpg")
	s.sendText(group, s.priya, "Lovely. The resellers will need them in a square format too.")
	banners := s.createTask(task{
		title: "Export square photos for the resellers", creator: s.priya, assignee: s.yuki,
		deadline: s.getLocalTime(2, 10, 0), cardConversationID: group,
	})
	s.acceptTask(banners)

	s.setMinutesAgo(29)
	pressKit := s.sendText(group, s.marcus, "Press kit is live. Who takes the partner emails?")
	s.addReactions(pressKit, "🎉", s.lena, s.priya, s.yuki)
	s.addReactions(pressKit, "👍", s.tom)
	s.sendReply(group, s.lena, pressKit, "I’ll split them after lunch.")
	s.markRead(group, s.marcus, s.priya, s.tom, s.yuki)
	s.setMinutesAgo(11)
	s.sendText(group, s.marcus, "Two journalists have already asked for a demo.")
	s.setMinutesAgo(4)
	s.sendText(group, s.priya, s.lena.formatMention()+" we still need someone to call the courier.")
	s.sendText(group, s.priya, "Shipping is confirmed")
}

func (s *script) loadMutedGroup() {
	s.setDaysAgo(40, 12, 30)
	group := s.createGroup("Coffee corner", s.tom, s.lena, s.marcus, s.priya, s.yuki)
	s.updateSettings(group, s.lena, service.ConversationSettings{IsMuted: new(true)})
	s.setDaysAgo(1, 10, 50)
	s.sendText(group, s.yuki, "The café next to my station now has a cat.")
	s.sendText(group, s.priya, "😻")
	s.markRead(group, s.lena)
	s.sendText(group, s.tom, "I’m putting in for a transfer to Tokyo.")
}

func (s *script) loadFinanceGroup() {
	s.setDaysAgo(60, 9, 0)
	group := s.createGroup("Finance", s.priya, s.lena, s.marcus)
	s.setDaysAgo(8, 14, 20)
	reminder := s.sendText(group, s.priya, "Expense reports are due on the 25th of each month. The form is at https://example.com/expenses")
	s.saveMessage(reminder, s.lena)
	s.sendText(group, s.marcus, "Do client dinners go under sales or travel?")
	s.sendText(group, s.lena, "Sales, please.")
	s.markRead(group, s.marcus, s.priya)
}

func (s *script) loadArchivedGroup() {
	s.setDaysAgo(75, 10, 0)
	group := s.createGroup("Office move", s.tom, s.lena, s.priya)
	s.sendText(group, s.tom, "The movers arrive at 8. Please label your boxes.")
	s.setDaysAgo(70, 17, 15)
	lastBox := s.sendText(group, s.tom, "The last box is unpacked. Thanks, everyone!")
	s.addReactions(lastBox, "👏", s.lena, s.priya)
	s.markRead(group, s.lena, s.priya)
	s.updateSettings(group, s.lena, service.ConversationSettings{IsArchived: new(true)})
}
