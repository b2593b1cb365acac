//go:build resilience

package resilience_test

import (
	"bytes"
	"encoding/base64"
	"encoding/hex"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/testkit"
)

// containsPlaintext also finds text in a bytea column, which a dump holds in hexadecimal.
func containsPlaintext(dump, text string) bool {
	return strings.Contains(dump, text) || strings.Contains(dump, hex.EncodeToString([]byte(text)))
}

func (d *deployment) restartWithKeys(keys ...string) {
	d.server.shutDown()
	d.encryptionKeys = strings.Join(keys, ",")
	d.server.start()
}

func TestDumpHoldsNoPersonalFieldAsPlaintext(t *testing.T) {
	d := startDeployment(t)

	dump := d.postgres.runProgram("pg_dump", "sunwright")

	require.True(t, containsPlaintext(dump, "PNL-440"), "the dump holds no data")
	for _, value := range testkit.PersonalValues {
		require.False(t, containsPlaintext(dump, value), "the dump holds %q", value)
	}
}

func TestDumpHoldsNoQueuedMailAsPlaintext(t *testing.T) {
	d := startDeployment(t)
	d.queueRefusedMail()

	dump := d.postgres.runProgram("pg_dump", "--data-only", "--table=outbox", "sunwright")

	require.Contains(t, dump, "\tmail\t")
	require.False(t, containsPlaintext(dump, adminEmail))
}

func TestPhotoStoreHoldsNoImageAsPlaintext(t *testing.T) {
	d := startDeployment(t)

	objects := d.s3.readObjects()

	require.Len(t, objects, 2)
	for path, image := range d.admin.DownloadSnapshot().Images {
		require.False(t, strings.Contains(strings.Join(objects, ""), string(image[:16])), "the bucket holds the header of %s", path)
	}
}

func TestOldKeyCanBeRemovedAfterRotateKeysRunsBesideTheServer(t *testing.T) {
	d := startDeployment(t)
	expected := d.admin.DownloadSnapshot()
	newKey := base64.StdEncoding.EncodeToString(bytes.Repeat([]byte{1}, 32))
	d.restartWithKeys(newKey, testkit.EncryptionKey)

	runCommand(t, d.buildCommand("rotate-keys"))

	d.restartWithKeys(newKey)
	require.Equal(t, expected, d.admin.DownloadSnapshot())
}
