package service

import (
	"fmt"

	"baton/server/internal/model"
)

// The paths of the pages that emailed links open.
const (
	SignInPagePath      = "/sign-in"
	AppPagePath         = "/open"
	InvitationsPagePath = "/open/invitations"
	TaskPagePathPrefix  = "/open/tasks/"
)

func buildMagicLinkEmail(address, publicURL, token, code string) model.Email {
	return model.Email{
		To:      address,
		Subject: code + " is your Baton code",
		Heading: "Sign in to Baton",
		Paragraphs: []string{fmt.Sprintf(
			"Enter this code in the app, or open the link on your phone. It works once, within %.0f minutes.",
			model.MagicLinkLifetime.Minutes())},
		Code:        code,
		ActionLabel: "Open Baton",
		ActionURL:   publicURL + SignInPagePath + "?token=" + token,
		Footer:      "If you did not ask for this email, you can ignore it.",
	}
}

func buildInvitationEmail(address, publicURL, inviterName, workspaceName string) model.Email {
	return model.Email{
		To:      address,
		Subject: fmt.Sprintf("%s invited you to %s on Baton", inviterName, workspaceName),
		Heading: "Join " + workspaceName,
		Paragraphs: []string{
			fmt.Sprintf("%s invited you to the workspace %s on Baton, where the team chats and hands out tasks.", inviterName, workspaceName),
			fmt.Sprintf("Open Baton on your phone and sign in as %s to accept.", address),
		},
		ActionLabel: "View invitation",
		ActionURL:   publicURL + InvitationsPagePath,
		Footer:      "If you were not expecting this invitation, you can ignore it.",
	}
}
