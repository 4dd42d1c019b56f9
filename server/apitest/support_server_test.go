package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"baton/server/dev/databases"
	"baton/server/dev/fakes"
	"baton/server/internal/app"
	"baton/server/internal/config"
	"baton/server/internal/filestore"
	"baton/server/internal/openapi"
	"baton/server/internal/store"
)

const (
	publicURL          = "https://baton.example.com"
	maxTestConnections = 5
)

// startTime is Tuesday 15:41 in Berlin. The server's clock stays there until a test advances it.
var startTime = time.Date(2027, time.January, 12, 14, 41, 0, 0, time.UTC)

// buildTimestamp returns the instant that is offset away from startTime.
func buildTimestamp(offset time.Duration) openapi.Timestamp {
	return openapi.Timestamp(startTime.Add(offset))
}

type testServer struct {
	t          *testing.T
	url        string
	httpClient *http.Client
	options    app.Options
	app        *app.App
	connection *pgx.ConnConfig
	clock      *fakes.Clock
	mailer     *fakes.Mailer
	pushes     *fakes.PushGateway
	logs       logRecorder
	roundTrips roundTripCounter
}

// startTestServer serves a new database on a loopback port until the test ends.
func startTestServer(t *testing.T, overrides ...func(*app.Options)) *testServer {
	t.Helper()
	server := &testServer{
		t:          t,
		httpClient: &http.Client{Transport: &http.Transport{}},
		clock:      fakes.NewClock(startTime),
		mailer:     fakes.NewMailer(slog.New(slog.DiscardHandler)),
		pushes:     &fakes.PushGateway{},
	}
	settings, err := config.Load(map[string]string{
		"DATABASE_URL":           databases.DefaultURL,
		"PUBLIC_URL":             publicURL,
		"SECRET_KEY":             strings.Repeat("k", 32),
		"FILE_DIRECTORY":         t.TempDir(),
		"RATE_LIMIT_WRITE_BURST": "100000",
		// Tests run each scan themselves.
		"SCAN_INTERVAL_SECONDS": "3600",
	})
	require.NoError(t, err)
	files, err := filestore.OpenDirectory(settings.FileDirectory)
	require.NoError(t, err)
	server.options = app.Options{
		Config:      settings,
		Database:    server.openDatabase(),
		Mailer:      server.mailer,
		Files:       files,
		Jobs:        &fakes.JobQueue{},
		PushGateway: server.pushes,
		Logger:      slog.New(slog.NewTextHandler(&server.logs, nil)),
		Now:         server.clock.Now,
		BcryptCost:  bcrypt.MinCost,
	}
	for _, override := range overrides {
		override(&server.options)
	}
	server.startServing()
	return server
}

func (s *testServer) openDatabase() *store.Database {
	ctx := context.Background()
	connection, err := testDatabases.acquireDatabase(ctx)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { assert.NoError(s.t, testDatabases.releaseDatabase(ctx, connection)) })
	s.connection = connection
	traced := s.connection.Copy()
	traced.Tracer = &s.roundTrips
	database, err := store.Open(ctx, traced, maxTestConnections)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { assert.NoError(s.t, database.Close()) })
	return database
}

func (s *testServer) startServing() {
	server, err := app.New(s.options)
	require.NoError(s.t, err)
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.url, s.app = "http://"+listener.Addr().String(), server
	serveErrors := make(chan error)
	go func() { serveErrors <- server.Serve(s.t.Context(), listener) }()
	s.t.Cleanup(func() {
		s.httpClient.CloseIdleConnections()
		assert.NoError(s.t, <-serveErrors)
		for line := range strings.Lines(s.logs.String()) {
			if strings.Contains(line, "level=ERROR") {
				s.t.Log(line)
			}
		}
	})
}

// queryText returns the first column of a query, for assertions about what is stored.
func (s *testServer) queryText(query string, args ...any) []string {
	s.t.Helper()
	ctx := s.t.Context()
	connection, err := pgx.ConnectConfig(ctx, s.connection)
	require.NoError(s.t, err)
	defer func() { assert.NoError(s.t, connection.Close(ctx)) }()
	rows, err := connection.Query(ctx, query, args...)
	require.NoError(s.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(s.t, err)
	return values
}

// countRoundTrips returns how often the server waits for PostgreSQL while run executes.
func (s *testServer) countRoundTrips(run func()) int {
	before := s.roundTrips.Load()
	run()
	return int(s.roundTrips.Load() - before)
}

type roundTripCounter struct {
	atomic.Int64
}

func (c *roundTripCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.Add(1)
	return ctx
}

func (*roundTripCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

func (c *roundTripCounter) TraceBatchStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceBatchStartData) context.Context {
	c.Add(1)
	return ctx
}

func (*roundTripCounter) TraceBatchQuery(context.Context, *pgx.Conn, pgx.TraceBatchQueryData) {}

func (*roundTripCounter) TraceBatchEnd(context.Context, *pgx.Conn, pgx.TraceBatchEndData) {}

type logRecorder struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (r *logRecorder) Write(line []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.Write(line)
}

func (r *logRecorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.String()
}
