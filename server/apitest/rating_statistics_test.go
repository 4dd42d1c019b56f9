package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestRatedTasksArePagedByNewestRating(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	ratedLast, ratedFirst := team.ana.createCompletedTask(team.ben, object{"title": "rated last"}), team.ana.createCompletedTask(team.ben, object{"title": "rated first"})
	team.ana.createCompletedTask(team.ben, object{"title": "unrated"})
	team.ben.rateTask(team.ben.createCompletedTask(team.ana, object{"title": "rated by Ben"}), 5).requireSuccess()
	team.ana.rateTask(ratedFirst, 5).requireSuccess()
	team.clock.Advance(time.Minute)
	team.ana.rateTask(ratedLast, 5).requireSuccess()

	assert.Equal(t, []string{"rated last", "rated first"}, listTitlesInPagesOfOne(team.ben, team.ben.formatWorkspacePath("/ratings?direction=received")))
	assert.Equal(t, []string{"rated by Ben"}, listTitlesInPagesOfOne(team.ben, team.ben.formatWorkspacePath("/ratings?direction=given")))
}

func TestStatisticsCountUnratedTasksAndRatingsOlderThanTheTrend(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createCompletedTask(team.ben, buildDeadline(time.Hour))
	for range 2 {
		team.ana.rateTask(team.ana.createCompletedTask(team.ben), 4).requireSuccess()
	}
	team.clock.Set(startTime.AddDate(0, 6, 0))

	actual := decodeBody[openapi.RatingStatistics](team.ben.get(team.ben.formatWorkspacePath("/rating-statistics")))

	assert.Equal(t, openapi.RatingStatistics{
		RatingCount:       2,
		AverageStars:      new(4.0),
		Distribution:      []int{0, 0, 0, 2, 0},
		DeadlineTaskCount: 1,
		OnTimeTaskCount:   1,
		Months: []openapi.MonthlyRating{
			{Month: "2027-02"}, {Month: "2027-03"}, {Month: "2027-04"}, {Month: "2027-05"}, {Month: "2027-06"}, {Month: "2027-07"},
		},
	}, actual)
}

func TestStatisticsUseTheMonthsOfTheCallersTimezone(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	onTime, late := team.ana.createCompletedTask(team.ben, buildDeadline(time.Hour)), team.ana.createTask(team.ben, buildDeadline(time.Hour))
	team.ana.rateTask(onTime, 5).requireSuccess()
	team.ana.rateTask(team.ana.createCompletedTask(team.ben), 4).requireSuccess()
	team.clock.Set(time.Date(2027, time.March, 31, 22, 30, 0, 0, time.UTC)) // 1 April in Berlin
	team.ben.performAction(late, "complete").requireSuccess()
	team.ana.rateTask(late, 3).requireSuccess()

	actual := decodeBody[openapi.RatingStatistics](team.ben.get(team.ben.formatWorkspacePath("/rating-statistics")))

	assert.Equal(t, openapi.RatingStatistics{
		RatingCount:       3,
		AverageStars:      new(4.0),
		Distribution:      []int{0, 0, 1, 1, 1},
		DeadlineTaskCount: 2,
		OnTimeTaskCount:   1,
		Months: []openapi.MonthlyRating{
			{Month: "2026-11"},
			{Month: "2026-12"},
			{Month: "2027-01", RatingCount: 2, AverageStars: new(4.5)},
			{Month: "2027-02"},
			{Month: "2027-03"},
			{Month: "2027-04", RatingCount: 1, AverageStars: new(3.0)},
		},
	}, actual)
}
