package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"

	"github.com/gin-gonic/gin"
	"github.com/go-faster/jx"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
)

const (
	maxPushBodySize = 4 << 20
	// maxPushNodeCount bounds the memory of a decoded push, in which an object of 7 bytes takes over 300.
	// maxPushBodySize of the shortest valid checklist items holds 150,000 nodes.
	maxPushNodeCount = 200_000
)

var errTooManyNodes = apperror.New(api.ErrorCodePayloadTooLarge,
	fmt.Sprintf("The request body exceeds %d objects, arrays and array items", maxPushNodeCount))

func decodePushRequest(c *gin.Context) (request api.PushRequest, err error) {
	content, err := readBody(c, maxPushBodySize)
	if err != nil {
		return request, err
	}
	switch err := new(nodeCounter).countNode(jx.DecodeBytes(content)); {
	case errors.Is(err, errTooManyNodes):
		return request, errTooManyNodes
	case err != nil || json.Unmarshal(content, &request) != nil:
		return request, errMalformedJSON
	case request.Changes == nil:
		return request, apperror.NewValidation("changes", "is required")
	default:
		return request, nil
	}
}

// nodeCounter counts the JSON values that are objects, arrays or array items, without decoding them.
type nodeCounter struct {
	nodeCount int
}

func (n *nodeCounter) countNode(decoder *jx.Decoder) error {
	if n.nodeCount++; n.nodeCount > maxPushNodeCount {
		return errTooManyNodes
	}
	switch decoder.Next() {
	case jx.Array:
		return decoder.Arr(n.countNode)
	case jx.Object:
		return decoder.ObjBytes(n.countProperty)
	default:
		return decoder.Skip()
	}
}

func (n *nodeCounter) countProperty(decoder *jx.Decoder, _ []byte) error {
	if valueType := decoder.Next(); valueType == jx.Array || valueType == jx.Object {
		return n.countNode(decoder)
	}
	return decoder.Skip()
}
