package tasks

import (
	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// answerPhotoItem answers a photo item with its first photo, whether or not the image has uploaded.
func answerPhotoItem(tx *database.Tx, previous, photo *model.Photo) error {
	if previous != nil {
		return nil
	}
	item, err := findPhotoItem(tx, photo)
	if err != nil || item == nil || item.Answer != nil {
		return err
	}
	return setPhotoAnswer(tx, item, photo)
}

// replaceDeletedPhotoAnswer points an answer whose photo was deleted at another photo of the item, or clears it.
func replaceDeletedPhotoAnswer(tx *database.Tx, previous, photo *model.Photo) error {
	if photo != nil {
		return nil
	}
	item, err := findPhotoItem(tx, previous)
	if err != nil || item == nil || item.Answer == nil || *item.Answer != previous.ID {
		return err
	}
	remainingPhoto, err := database.Find[*model.Photo](tx, "checklist_item_id = ?", item.ID)
	if err != nil {
		return err
	}
	if remainingPhoto == nil {
		return tx.Modify(item, func() { item.Answer, item.AnsweredBy = nil, nil })
	}
	return setPhotoAnswer(tx, item, remainingPhoto)
}

func findPhotoItem(tx *database.Tx, photo *model.Photo) (*model.ChecklistItem, error) {
	if photo.ChecklistItemID == nil {
		return nil, nil
	}
	return database.Find[*model.ChecklistItem](tx, "id = ? AND kind = ?", *photo.ChecklistItemID, api.ChecklistKindPhoto)
}

func setPhotoAnswer(tx *database.Tx, item *model.ChecklistItem, photo *model.Photo) error {
	return tx.Modify(item, func() { item.Answer, item.AnsweredBy, item.SkipReason = new(photo.ID), new(photo.UserID), nil })
}
