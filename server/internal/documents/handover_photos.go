package documents

import (
	"context"
	"fmt"
	"slices"

	"golang.org/x/sync/errgroup"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
)

const (
	// maxPhotoByteCount keeps a pack of 60 photos under 10 MB, whatever they show.
	maxPhotoByteCount    = 150_000
	concurrentPhotoCount = 4
	photoHeight          = 122.0
)

// handoverPhoto is a photo row with its image, which is nil until the device has uploaded it.
type handoverPhoto struct {
	*model.Photo
	image *pdf.Image
}

func listHandoverPhotos(tx *database.Tx, projectID string) (photos []*handoverPhoto, err error) {
	rows, err := database.List[*model.Photo](tx, "project_id = ?", projectID)
	slices.SortStableFunc(rows, func(first, second *model.Photo) int { return first.TakenAt.Compare(second.TakenAt) })
	for _, row := range rows {
		photos = append(photos, &handoverPhoto{Photo: row})
	}
	return photos, err
}

func (r *Renderer) loadImages(ctx context.Context, photos []*handoverPhoto) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(concurrentPhotoCount)
	for _, photo := range photos {
		if photo.Uploaded {
			group.Go(func() error { return r.loadImage(ctx, photo) })
		}
	}
	return group.Wait()
}

func (r *Renderer) loadImage(ctx context.Context, photo *handoverPhoto) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	original, err := r.ReadPhoto(ctx, photo.Photo)
	if err != nil {
		return fmt.Errorf("read photo %s: %w", photo.ID, err)
	}
	if photo.image, err = pdf.NewImage(original, maxPhotoByteCount); err != nil {
		return fmt.Errorf("convert photo %s: %w", photo.ID, err)
	}
	return nil
}

// buildOtherPhotos captions each photo with the title of its task, if it has one.
func (s *handoverSource) buildOtherPhotos(c *composer, photos []*handoverPhoto) pdf.Stack {
	titlesByTaskID := map[string]string{}
	for _, task := range s.tasks {
		titlesByTaskID[task.ID] = task.Title
	}
	var tiles pdf.Stack
	for _, photo := range photos {
		tiles = append(tiles, s.buildPhotoTile(c, photo, titlesByTaskID[photo.OwnerID]))
	}
	return buildGrid(tiles...)
}

func (s *handoverSource) buildPhotoTile(c *composer, photo *handoverPhoto, caption string) pdf.Block {
	frame := pdf.Box{Fill: panelColor, Content: pdf.Picture{Image: photo.image, Height: photoHeight}}
	if photo.image == nil {
		frame.PaddingY = (photoHeight - noteStyle.LineHeight()) / 2
		frame.Content = noteStyle.WithAlignment(pdf.AlignCenter).NewText(c.getMessage("photo.not_uploaded"))
	}
	credit := joinTexts(listSeparator, c.formatLocalDate(photo.TakenAt), s.getUser(&photo.UserID).Name)
	return pdf.Stack{frame, cellSpace, buildNotedText(labelStyle.WithColor(textColor), caption, credit)}
}
