package inputs_test

import (
	"bytes"
	"compress/gzip"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/png"
	"net/http"
	"net/http/httptest"
	"runtime"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

// maxAllocatedSize bounds the sum of a refused request's allocations, and therefore its peak memory.
const maxAllocatedSize = 100 << 20

func requireBoundedRefusal(t *testing.T, expectedCode api.ErrorCode, sendRequest func() *httptest.ResponseRecorder) {
	t.Helper()
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	response := sendRequest()
	runtime.ReadMemStats(&after)
	require.Contains(t, response.Body.String(), fmt.Sprintf(`"code":%q`, expectedCode))
	require.Less(t, int(after.TotalAlloc-before.TotalAlloc), maxAllocatedSize)
}

func buildInvoicePush(fields string) string {
	return fmt.Sprintf(`{"changes":[{"id":%q,"table":"invoices","op":"insert","queued_at":"2027-01-01T00:00:00Z","row":{"id":%[1]q,%s}}]}`,
		uuid.NewString(), fields)
}

func buildArray(item string, itemCount int) string {
	return "[" + strings.Repeat(item+",", itemCount-1) + item + "]"
}

func encodePNG(t testkit.T, source image.Image) []byte {
	var output bytes.Buffer
	require.NoError(t, png.Encode(&output, source))
	return output.Bytes()
}

// replacePNGSize rewrites the size and checksum of the header chunk, and keeps the pixel data.
func replacePNGSize(content []byte, width, height uint32) []byte {
	content = slices.Clone(content)
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

// repeatJPEGScan returns a JPEG that a decoder traverses scanCount times.
func repeatJPEGScan(content []byte, scanCount int) []byte {
	scanStart, scanEnd := bytes.Index(content, []byte{0xff, 0xda}), len(content)-2
	return slices.Concat(content[:scanStart], bytes.Repeat(content[scanStart:scanEnd], scanCount), content[scanEnd:])
}

func TestOversizedPushIsRefusedInBoundedMemory(t *testing.T) {
	client := newHandlerClient(t).signInAs(t, testkit.NewCompany(t).Admin)
	cases := map[string]struct {
		body         string
		expectedCode api.ErrorCode
	}{
		"body of 64 MB":           {strings.Repeat(" ", 64<<20), api.ErrorCodePayloadTooLarge},
		"two million changes":     {`{"changes":` + buildArray("0", 2_000_000) + `}`, api.ErrorCodePayloadTooLarge},
		"half a million objects":  {buildInvoicePush(`"lines":` + buildArray(`{"a":1}`, 500_000)), api.ErrorCodePayloadTooLarge},
		"100,000 valid lines":     {buildInvoicePush(`"lines":` + buildArray(`{"desc":"a","qty":"1","price":"1"}`, 100_000)), api.ErrorCodeValidationFailed},
		"a million nested arrays": {buildInvoicePush(`"lines":` + strings.Repeat("[", 1e6) + strings.Repeat("]", 1e6)), api.ErrorCodeValidationFailed},
		"9,000 nested arrays":     {buildInvoicePush(`"lines":` + strings.Repeat("[", 9000) + strings.Repeat("]", 9000)), api.ErrorCodeValidationFailed},
		"exponent in a decimal":   {buildInvoicePush(`"tax_rate":"1e999999999"`), api.ErrorCodeValidationFailed},
		"exponent in a number":    {buildInvoicePush(`"tax_rate":1e999999999`), api.ErrorCodeValidationFailed},
		"a million digits":        {buildInvoicePush(`"tax_rate":"` + strings.Repeat("9", 1e6) + `"`), api.ErrorCodeValidationFailed},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			body := []byte(testCase.body)
			requireBoundedRefusal(t, testCase.expectedCode, func() *httptest.ResponseRecorder { return client.postJSON(t, "/sync", body) })
		})
	}
}

func TestExponentInABaseValueIsRefusedInBoundedMemory(t *testing.T) {
	company := testkit.NewCompany(t)
	client, quoteID := newHandlerClient(t).signInAs(t, company.Admin), company.AddQuote()
	update := testkit.NewUpdate("quotes", quoteID, testkit.Row{"status": "won"}).WithBase(testkit.Row{"total": "1e999999999"})
	body := encodeJSON(t, testkit.Row{"changes": []testkit.Change{update}})

	requireBoundedRefusal(t, api.ErrorCodeTotalChanged, func() *httptest.ResponseRecorder { return client.postJSON(t, "/sync", body) })
}

func TestCompressedRequestIsNotDecompressed(t *testing.T) {
	client := newHandlerClient(t).signInAs(t, testkit.NewCompany(t).Admin)
	var body bytes.Buffer
	compressor := gzip.NewWriter(&body)
	_, err := compressor.Write([]byte(`{"changes":[]}`))
	require.NoError(t, err)
	require.NoError(t, compressor.Close())

	response := client.sendRequest(t, http.MethodPost, "/sync", http.Header{"Content-Encoding": {"gzip"}}, body.Bytes())

	require.Equal(t, http.StatusBadRequest, response.Code)
}

func TestImageBombIsRefusedInBoundedMemory(t *testing.T) {
	company := testkit.NewCompany(t)
	client, projectID := newHandlerClient(t).signInAs(t, company.Admin), company.AddProject()
	widePNG := encodePNG(t, image.NewGray(image.Rect(0, 0, 5_000_000, 1)))
	cases := map[string]struct {
		content      []byte
		expectedCode api.ErrorCode
	}{
		"header of 400 megapixels":     {replacePNGSize(widePNG, 20_000, 20_000), api.ErrorCodePayloadTooLarge},
		"one row of 5 megapixels":      {widePNG, api.ErrorCodePayloadTooLarge},
		"pixel data beyond the header": {replacePNGSize(widePNG, 1, 1), api.ErrorCodeInvalidImage},
		"10,000 scans":                 {repeatJPEGScan(apitest.EncodeJPEG(t, 16, 16), 10_000), api.ErrorCodeInvalidImage},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			requireBoundedRefusal(t, testCase.expectedCode, func() *httptest.ResponseRecorder { return client.uploadPhoto(t, projectID, testCase.content) })
		})
	}
}

func TestOversizedSocketMessageClosesTheSocket(t *testing.T) {
	socket := apitest.StartServer(t).DialSocket()

	socket.SendToken(strings.Repeat("a", 4096))

	require.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseFrame().Code)
}
