// Package batch combines concurrent calls into one round trip.
package batch

import (
	"context"
	"sync"
	"time"
)

// Batcher runs one batch at a time, and collects the inputs that arrive meanwhile into the next.
// A single call starts at once. No call joins a started batch, so none gets a stale output.
type Batcher[Input, Output any] struct {
	maxSize  int
	timeout  time.Duration
	runBatch func(context.Context, []Input) (Output, error)

	runMutex  sync.Mutex
	nextMutex sync.Mutex
	next      *pendingBatch[Input, Output]
}

type pendingBatch[Input, Output any] struct {
	inputs     []Input
	hasStarted bool
	getOutput  func() (Output, error)
}

// New returns a batcher that gives each call of runBatch at most maxSize inputs and its own timeout.
// No caller can cancel a batch, because others share it.
func New[Input, Output any](maxSize int, timeout time.Duration, runBatch func(context.Context, []Input) (Output, error)) *Batcher[Input, Output] {
	return &Batcher[Input, Output]{maxSize: maxSize, timeout: timeout, runBatch: runBatch}
}

// Submit adds input to the next batch and returns that batch's output, which its callers share.
func (b *Batcher[Input, Output]) Submit(input Input) (Output, error) {
	b.nextMutex.Lock()
	if b.next == nil || b.next.hasStarted || len(b.next.inputs) == b.maxSize {
		created := &pendingBatch[Input, Output]{}
		created.getOutput = sync.OnceValues(func() (Output, error) { return b.runPendingBatch(created) })
		b.next = created
	}
	joined := b.next
	joined.inputs = append(joined.inputs, input)
	b.nextMutex.Unlock()
	return joined.getOutput()
}

func (b *Batcher[Input, Output]) runPendingBatch(pending *pendingBatch[Input, Output]) (Output, error) {
	ctx, cancel := context.WithTimeout(context.Background(), b.timeout)
	defer cancel()
	b.runMutex.Lock()
	defer b.runMutex.Unlock()

	b.nextMutex.Lock()
	pending.hasStarted = true
	b.nextMutex.Unlock()

	return b.runBatch(ctx, pending.inputs)
}
