package model

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAddWatchersRefusesThe51st(t *testing.T) {
	task := Task{CreatorID: NewID(), AssigneeID: NewID()}
	for range 50 {
		_, err := task.AddWatchers(IDList{NewID()})
		require.NoError(t, err)
	}

	_, err := task.AddWatchers(IDList{NewID()})

	assert.True(t, HasCode(err, CodeTooManyWatchers))
}
