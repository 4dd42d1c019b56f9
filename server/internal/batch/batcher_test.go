package batch

import (
	"context"
	"runtime"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func waitUntilCollected(batcher *Batcher[string, []string], inputCount int) {
	for isCollected := false; !isCollected; runtime.Gosched() {
		batcher.nextMutex.Lock()
		isCollected = batcher.next != nil && len(batcher.next.inputs) == inputCount
		batcher.nextMutex.Unlock()
	}
}

func TestCallsDuringABatchShareTheNextBatch(t *testing.T) {
	started, released := make(chan struct{}, 2), make(chan struct{})
	batcher := New(10, time.Minute, func(_ context.Context, inputs []string) ([]string, error) {
		started <- struct{}{}
		<-released
		return inputs, nil
	})
	var group sync.WaitGroup
	submitInput := func(input string, expected []string) {
		group.Go(func() {
			actual, err := batcher.Submit(input)
			if assert.NoError(t, err) {
				assert.ElementsMatch(t, expected, actual)
			}
		})
	}

	submitInput("first", []string{"first"})
	<-started
	submitInput("second", []string{"second", "third"})
	submitInput("third", []string{"second", "third"})
	waitUntilCollected(batcher, 2)
	close(released)
	group.Wait()
}

func TestBatchHasAtMostMaxSizeInputs(t *testing.T) {
	batcher := New(2, time.Minute, func(_ context.Context, inputs []string) ([]string, error) { return inputs, nil })
	batcher.runMutex.Lock()
	inputs, outputs := []string{"first", "second", "third"}, make([][]string, 3)
	var group sync.WaitGroup

	for index, input := range inputs {
		group.Go(func() {
			var err error
			outputs[index], err = batcher.Submit(input)
			assert.NoError(t, err)
		})
		waitUntilCollected(batcher, index%2+1)
	}
	batcher.runMutex.Unlock()
	group.Wait()

	assert.Equal(t, [][]string{{"first", "second"}, {"first", "second"}, {"third"}}, outputs)
}

func TestFailedBatchDoesNotAffectTheNextBatch(t *testing.T) {
	batcher := New(10, time.Minute, func(_ context.Context, failures []error) (struct{}, error) { return struct{}{}, failures[0] })

	_, firstErr := batcher.Submit(assert.AnError)
	_, secondErr := batcher.Submit(nil)

	assert.Equal(t, []error{assert.AnError, nil}, []error{firstErr, secondErr})
}
