//go:build faults

package faulttest

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

const (
	writerCount = 4
	// cycleInterval bounds the load at 160 writes per second.
	cycleInterval = 100 * time.Millisecond
	retryDelay    = 100 * time.Millisecond
)

// load is a set of clients that write continuously and, like the app's outbox, retry under the same clientId.
type load struct {
	t            *testing.T
	team         testTeam
	servers      []server
	writers      [writerCount]writer
	failureCount atomic.Int64
	isStopping   atomic.Bool
	group        sync.WaitGroup
}

// writer is one client. Read labels and acknowledged only after load.stop.
type writer struct {
	cycleCount atomic.Int64
	// labels holds each cycle's message body, which is also its task's title.
	labels       []string
	acknowledged []request
}

func startLoad(t *testing.T, team testTeam, servers []server) *load {
	t.Helper()
	l := &load{t: t, team: team, servers: servers}
	for index := range writerCount {
		l.group.Go(func() { assert.NoError(t, l.runWriter(t.Context(), index)) })
	}
	t.Cleanup(l.stop)
	return l
}

// stop lets each writer finish its cycle.
func (l *load) stop() {
	l.isStopping.Store(true)
	l.group.Wait()
}

// waitForCycles returns once every writer has completed three more cycles.
func (l *load) waitForCycles() {
	l.t.Helper()
	var expectedCounts [writerCount]int64
	for index := range writerCount {
		expectedCounts[index] = l.writers[index].cycleCount.Load() + 3
	}
	for index, expected := range expectedCounts {
		waitUntil(l.t, "writes are acknowledged", func() bool { return l.writers[index].cycleCount.Load() >= expected })
	}
}

// killProcess kills target, and returns once a write has failed because of it.
func (l *load) killProcess(target *process) {
	l.t.Helper()
	previousCount := l.failureCount.Load()
	target.kill()
	waitUntil(l.t, "a write fails", func() bool { return l.failureCount.Load() > previousCount })
}

func (l *load) runWriter(ctx context.Context, writerIndex int) error {
	w := &l.writers[writerIndex]
	for range time.Tick(cycleInterval) {
		if l.isStopping.Load() {
			break
		}
		label := fmt.Sprintf("%s%d", formatLabelPrefix(writerIndex), len(w.labels))
		for _, write := range l.buildCycle(label) {
			if err := l.sendUntilAcknowledged(ctx, writerIndex, write); err != nil {
				return err
			}
			w.acknowledged = append(w.acknowledged, write)
		}
		w.labels = append(w.labels, label)
		w.cycleCount.Add(1)
	}
	return nil
}

func formatLabelPrefix(writerIndex int) string {
	return fmt.Sprintf("writer %d cycle ", writerIndex)
}

// buildCycle returns a message, and a task from its creation to its rating.
func (l *load) buildCycle(label string) []request {
	team, taskID := l.team, uuid.NewString()
	task := object{"id": taskID, "conversationId": uuid.New(), "title": label, "assigneeId": team.ben.Profile.ID}
	return []request{
		team.buildMessage(label),
		buildWrite(team.ana, team.formatWorkspacePath("/tasks"), task),
		buildWrite(team.ben, "/tasks/"+taskID+"/actions", object{"type": "complete"}),
		buildWrite(team.ana, "/tasks/"+taskID+"/rating", object{"stars": 4}),
	}
}

// sendUntilAcknowledged tries the servers in turn, as a load balancer would.
func (l *load) sendUntilAcknowledged(ctx context.Context, serverIndex int, write request) error {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	for ; ; serverIndex++ {
		_, err := l.servers[serverIndex%len(l.servers)].sendRequest(ctx, write)
		if err == nil || errors.Is(err, errRefused) || ctx.Err() != nil {
			return err
		}
		l.failureCount.Add(1)
		time.Sleep(retryDelay)
	}
}
