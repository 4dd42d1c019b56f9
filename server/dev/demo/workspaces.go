package demo

import (
	"time"

	"baton/server/internal/model"
	"baton/server/internal/service"
)

// unreadFeedAge is the age below which feed items stay unread.
const unreadFeedAge = 90 * time.Minute

func (s *script) loadTeam(logins []service.SignUpInput) {
	s.setDaysAgo(200, 9, 0)
	for index, member := range []*user{&s.lena, &s.marcus, &s.priya, &s.tom, &s.yuki} {
		*member = s.createVerifiedUser(logins[index])
	}
	s.createWorkspace("Ops", s.lena, s.marcus, s.priya, s.tom, s.yuki)
	s.setDaysAgo(2, 11, 20)
	s.createInvitations(s.lena, "sofia@example.com")
}

func (s *script) loadOtherWorkspaces() {
	s.setDaysAgo(30, 14, 0)
	s.createWorkspace("Trade fair crew", s.tom, s.lena, s.yuki)
	group := s.createGroup("Booth planning", s.tom, s.lena, s.yuki)
	s.setDaysAgo(3, 10, 15)
	s.sendText(group, s.tom, "We have booth C14, right by the main entrance.")
	s.sendText(group, s.yuki, "Great spot. I’ll size the back wall for six metres.")
	s.markRead(group, s.lena, s.tom)
	s.setMinutesAgo(200)
	s.createTask(task{
		title: "Confirm the hotel rooms", creator: s.tom, assignee: s.lena,
		deadline: s.getLocalTime(6, 17, 0), cardConversationID: group,
	})

	s.setDaysAgo(1, 8, 30)
	s.createWorkspace("Design guild", s.yuki)
	s.createInvitations(s.yuki, s.lena.Email)
}

func (s *script) markOlderFeedItemsRead() {
	s.setMinutesAgo(0)
	selection := model.FeedSelection{WorkspaceID: s.workspaceID, CreatedUntil: new(s.now.Add(-unreadFeedAge))}
	for _, reader := range []user{s.lena, s.marcus, s.priya, s.tom, s.yuki} {
		s.recordOutcome(s.services.Feed.MarkRead(s.ctx, reader.newCommand(), selection))
	}
}

func (s *script) createVerifiedUser(login service.SignUpInput) user {
	signIn, err := s.services.Accounts.SignUp(s.ctx, login)
	s.recordError(err)
	created := user{User: signIn.User, session: signIn.Session}
	s.recordError(s.services.Accounts.RequestMagicLink(s.ctx, login.Email))
	s.recordOutcome(s.services.Accounts.VerifyEmail(s.ctx, created.newCommand(), "", s.mailer.GetLastEmail(login.Email).Code))
	return created
}

// createWorkspace creates the workspace to which the following steps apply.
func (s *script) createWorkspace(name string, admin user, members ...user) {
	workspace, err := s.services.Workspaces.CreateWorkspace(s.ctx, admin.newCommand(), name)
	s.recordError(err)
	s.workspaceID = workspace.ID
	for _, member := range members {
		for _, invitation := range s.createInvitations(admin, member.Email) {
			s.recordOutcome(s.services.Invitations.AcceptInvitation(s.ctx, member.newCommand(), invitation.ID))
		}
	}
}

func (s *script) createInvitations(admin user, emails ...string) []model.Invitation {
	result, err := s.services.Invitations.CreateInvitations(s.ctx, admin.newCommand(), s.workspaceID, emails)
	s.recordError(err)
	return result.Invitations
}
