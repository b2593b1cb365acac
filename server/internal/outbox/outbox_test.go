package outbox_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/database"
	"sunwright/server/internal/outbox"
	"sunwright/server/internal/testkit"
)

const topic outbox.Topic[string] = "test"

// outboxFixture is an outbox with one entry, and a handler that records its payloads.
type outboxFixture struct {
	t          *testing.T
	processor  *outbox.Processor
	payloads   []string
	handlerErr error
}

func newOutboxFixture(t *testing.T) *outboxFixture {
	f := &outboxFixture{t: t}
	f.processor = outbox.NewProcessor(testkit.Store, topic.NewHandler(func(_ context.Context, payload string) error {
		f.payloads = append(f.payloads, payload)
		return f.handlerErr
	}))
	f.executeStatement("DELETE FROM outbox")
	testkit.NewCompany(t).Write(func(tx *database.Tx) error { return topic.Enqueue(tx, "ABCD-1234") })
	return f
}

func (f *outboxFixture) executeStatement(statement string) {
	_, err := testkit.Store.Execute(f.t.Context(), statement)
	require.NoError(f.t, err)
}

func (f *outboxFixture) dispatchEntries() (ids []string) {
	require.NoError(f.t, f.processor.DispatchDue(f.t.Context(), func(_ context.Context, id string) error {
		ids = append(ids, id)
		return nil
	}))
	return ids
}

func TestDuplicateJobRunsTheEntryOnce(t *testing.T) {
	f := newOutboxFixture(t)
	id := f.dispatchEntries()[0]
	for range 2 {
		require.NoError(t, f.processor.Process(t.Context(), id))
	}
	require.Equal(t, []string{"ABCD-1234"}, f.payloads)
}

func TestFailedEntryRunsAgain(t *testing.T) {
	f := newOutboxFixture(t)
	id := f.dispatchEntries()[0]
	f.handlerErr = errors.New("connection refused")
	for range 2 {
		require.ErrorIs(t, f.processor.Process(t.Context(), id), f.handlerErr)
	}
}

func TestEntryOfALostJobIsDispatchedAgainAfterAMinute(t *testing.T) {
	f := newOutboxFixture(t)
	expected := f.dispatchEntries()
	require.Empty(t, f.dispatchEntries())
	f.executeStatement("UPDATE outbox SET dispatch_at = dispatch_at - interval '1 minute'")
	require.Equal(t, expected, f.dispatchEntries())
}

func TestEntryStaysDueWhenEnqueueFails(t *testing.T) {
	f := newOutboxFixture(t)
	require.Error(t, f.processor.DispatchDue(t.Context(), func(context.Context, string) error { return errors.New("connection refused") }))
	require.Len(t, f.dispatchEntries(), 1)
}

func TestPayloadIsCiphertextAtRest(t *testing.T) {
	newOutboxFixture(t)
	var stored []byte
	require.NoError(t, testkit.Store.QueryAllCompanies(t.Context()).Raw("SELECT payload FROM outbox").Row().Scan(&stored))
	require.NotContains(t, string(stored), "ABCD-1234")
}

func TestEntryExpiresAfter7Days(t *testing.T) {
	for age, expectedCount := range map[string]int{"167 hours": 1, "170 hours": 0} {
		f := newOutboxFixture(t)
		f.executeStatement("UPDATE outbox SET created_at = now() - interval '" + age + "'")
		require.NoError(t, outbox.DeleteExpired(t.Context(), testkit.Store))
		require.Len(t, f.dispatchEntries(), expectedCount)
	}
}
