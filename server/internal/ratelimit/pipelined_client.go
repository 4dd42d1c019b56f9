package ratelimit

import (
	"context"

	"github.com/redis/go-redis/v9"

	"baton/server/internal/batch"
)

const maxPipelinedCalls = 1000

// pipelinedClient sends the script calls of concurrent requests to Redis in one round trip.
type pipelinedClient struct {
	*redis.Client
	batcher *batch.Batcher[func(redis.Pipeliner), []redis.Cmder]
}

func newPipelinedClient(client *redis.Client) pipelinedClient {
	runPipeline := func(ctx context.Context, calls []func(redis.Pipeliner)) ([]redis.Cmder, error) {
		pipeline := client.Pipeline()
		for _, enqueueCall := range calls {
			enqueueCall(pipeline)
		}
		return pipeline.Exec(ctx)
	}
	return pipelinedClient{Client: client, batcher: batch.New(maxPipelinedCalls, redisTimeout, runPipeline)}
}

// EvalSha implements redis.Scripter.
func (c pipelinedClient) EvalSha(ctx context.Context, sha1 string, keys []string, args ...any) (command *redis.Cmd) {
	_, err := c.batcher.Submit(func(pipeline redis.Pipeliner) { command = pipeline.EvalSha(ctx, sha1, keys, args...) })
	if err != nil && command.Val() == nil {
		command.SetErr(err)
	}
	return command
}
