package rotation_test

import (
	"bytes"
	"context"
	"encoding/base64"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sunwright/server/internal/app"
	"sunwright/server/internal/objectstore"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func TestMain(m *testing.M) { testkit.RunTests(m) }

const (
	adminEmail = "maya@example.com"
	oldKey     = testkit.EncryptionKey
)

var newKey = base64.StdEncoding.EncodeToString(bytes.Repeat([]byte{1}, 32))

// fixture is a server with a database and an object store of its own, which hold a sample job under oldKey.
type fixture struct {
	t          *testing.T
	connection *pgx.Conn
	objects    objectstore.Store
	server     *apitest.Server
	admin      *apitest.Client
	job        *testkit.SampleJob
}

func newFixture(t *testing.T) *fixture {
	objects, err := objectstore.NewDiskStore(t.TempDir())
	require.NoError(t, err)
	f := &fixture{t: t, connection: testkit.ConnectToNewDatabase(t), objects: objects}
	f.startServer(oldKey)
	f.admin = f.server.SetUpCompany(adminEmail)
	f.job = f.admin.AddSampleJob()
	return f
}

func (f *fixture) startServer(keys ...string) {
	f.server = apitest.StartServer(f.t, func(options *app.Options) {
		options.DatabaseURL, options.ObjectStore, options.EncryptionKeys = f.connection.Config().ConnString(), f.objects, keys
	})
}

// stopServer also waits for PostgreSQL, which ends a closed connection asynchronously.
func (f *fixture) stopServer() {
	f.server.Stop()
	apitest.WaitUntil(f.t, func() bool { return !f.hasConnection("starts_with(application_name, 'sunwright')") })
}

func (f *fixture) restartServer(keys ...string) {
	f.stopServer()
	f.startServer(keys...)
	f.admin = f.server.SignIn(adminEmail)
}

func (f *fixture) hasConnection(condition string) bool {
	var connectionCount int64
	require.NoError(f.t, testkit.Store.QueryAllCompanies(f.t.Context()).Table("pg_stat_activity").
		Where("datname = ? AND "+condition, f.connection.Config().Database).Count(&connectionCount).Error)
	return connectionCount > 0
}

func (f *fixture) rotateKeys(objects objectstore.Store) error {
	return app.RotateKeys(f.t.Context(), f.connection.Config().ConnString(), []string{newKey, oldKey}, objects)
}

// interceptedStore runs beforePut before each Put, and fails the Put with its error.
type interceptedStore struct {
	objectstore.Store
	beforePut func(name string) error
}

func (s interceptedStore) Put(ctx context.Context, name string, content []byte) error {
	if err := s.beforePut(name); err != nil {
		return err
	}
	return s.Store.Put(ctx, name, content)
}
