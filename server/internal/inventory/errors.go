package inventory

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
)

var (
	errInsufficientStock   = apperror.New(api.ErrorCodeInsufficientStock, "Not enough stock").WithField("qty")
	errReturnExceedsIssued = apperror.New(api.ErrorCodeReturnExceedsIssued, "qty exceeds the project's unused issues").WithField("qty")
	errReceiptExceedsOrder = apperror.New(api.ErrorCodeReceiptExceedsOrder, "qty exceeds the order's outstanding quantity").WithField("qty")
	errDuplicateSKU        = apperror.New(api.ErrorCodeDuplicateSku, "Another item has this SKU").WithField("sku")
	errItemInUse           = apperror.New(api.ErrorCodeItemInUse, "The item has movements, allocations or order lines")
	errItemNotStocked      = apperror.New(api.ErrorCodeItemNotStocked, "The item is not stocked").WithField("item_id")
	errOrderNotOpen        = apperror.New(api.ErrorCodeOrderNotOpen, "The order is received or cancelled")
)
