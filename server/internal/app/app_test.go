package app_test

import (
	"bytes"
	"context"
	"encoding/base64"
	"errors"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/app"
	"sunwright/server/internal/database"
	"sunwright/server/internal/mail"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

var otherKey = base64.StdEncoding.EncodeToString(bytes.Repeat([]byte{1}, 32))

func requestResetMail(t *testing.T, server *apitest.Server) (email string) {
	email = apitest.SetPassword(t, testkit.NewCompany(t).Admin)
	server.Post("/auth/reset-request", api.ResetRequest{Email: email}).RequireStatus(http.StatusNoContent)
	return email
}

func TestStartIsRefusedWithAKeyThatCannotReadTheDatabase(t *testing.T) {
	options := apitest.StartServer(t).Options
	options.EncryptionKeys = []string{otherKey}
	_, err := app.New(t.Context(), options)
	require.ErrorIs(t, err, app.ErrMissingKey)
}

func TestNewKeyBeforeTheOldOneReadsExistingData(t *testing.T) {
	t.Cleanup(func() {
		_, err := testkit.Store.Execute(context.Background(), "DELETE FROM encryption_key_checks")
		require.NoError(t, err)
	})
	company := testkit.NewCompany(t)
	company.AddCustomer(testkit.Row{"phone": "303-555-0199"})
	server := apitest.StartServer(t, func(options *app.Options) { options.EncryptionKeys = []string{otherKey, testkit.EncryptionKey} })
	require.Contains(t, string(server.SignInAs(company.Admin).Get("/sync").Body), "303-555-0199")
}

func TestResetSyncChangesTheScopeKey(t *testing.T) {
	admin := testkit.NewCompany(t).Admin
	previousKey := admin.PullPage(nil, 1).ScopeKey
	require.NoError(t, app.ResetSync(t.Context(), testkit.DatabaseURL, []string{testkit.EncryptionKey}))
	require.NotEqual(t, previousKey, admin.PullPage(nil, 1).ScopeKey)
}

func TestResetSyncEndsAllSessions(t *testing.T) {
	admin := apitest.StartServer(t).SignInAs(testkit.NewCompany(t).Admin)
	require.NoError(t, app.ResetSync(t.Context(), testkit.DatabaseURL, []string{testkit.EncryptionKey}))
	admin.Get("/sync").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestMailQueuedDuringARedisOutageIsSentAfterIt(t *testing.T) {
	server := apitest.StartServer(t)
	server.Redis.Close()
	email := requestResetMail(t, server)
	require.NoError(t, server.Redis.Restart())
	require.Equal(t, email, server.WaitForMail(email, 1).To)
}

// flakySender fails its first call.
type flakySender struct {
	mail.Sender
	hasFailed atomic.Bool
}

func (s *flakySender) Send(ctx context.Context, message mail.Message) error {
	if !s.hasFailed.Swap(true) {
		return errors.New("connection refused")
	}
	return s.Sender.Send(ctx, message)
}

func TestFailedMailIsRetried(t *testing.T) {
	server := apitest.StartServer(t, func(options *app.Options) { options.MailSender = &flakySender{Sender: options.MailSender} })
	email := requestResetMail(t, server)
	require.Equal(t, email, server.WaitForMail(email, 1).To)
}

func hasBlockedTransaction(ctx context.Context) (isBlocked bool) {
	testkit.Store.QueryAllCompanies(ctx).
		Raw("SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Scan(&isBlocked)
	return isBlocked
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	server, company := apitest.StartServer(t), testkit.NewCompany(t)
	admin := server.SignInAs(company.Admin)
	var calls sync.WaitGroup
	company.Write(func(*database.Tx) error { // This holds the lock that the push waits for.
		calls.Go(func() { admin.Push(testkit.NewUpdate("companies", company.ID, testkit.Row{"name": "Ridgeline"})) })
		apitest.WaitUntil(t, func() bool { return hasBlockedTransaction(t.Context()) })
		calls.Go(server.Stop)
		apitest.WaitUntil(t, func() bool { return !server.IsListening() })
		return nil
	})
	calls.Wait()
	require.Equal(t, "Ridgeline", company.Admin.GetRow("companies", company.ID)["name"])
}
