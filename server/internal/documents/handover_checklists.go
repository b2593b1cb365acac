package documents

import (
	"cmp"
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
)

// checklist is a task with its items, in order.
type checklist struct {
	task    *model.Task
	entries []*checklistEntry
}

type checklistEntry struct {
	*model.ChecklistItem
	photos []*handoverPhoto
}

// groupChecklists returns the checklists of the tasks that are not cancelled, by stage, and the photos outside them.
func (s *handoverSource) groupChecklists() (checklists []checklist, otherPhotos []*handoverPhoto) {
	slices.SortStableFunc(s.tasks, func(first, second *model.Task) int {
		return cmp.Or(
			cmp.Compare(slices.Index(model.Stages, first.Stage), slices.Index(model.Stages, second.Stage)),
			cmp.Compare(getValue(first.DueDate), getValue(second.DueDate)))
	})
	slices.SortStableFunc(s.checklistItems, func(first, second *model.ChecklistItem) int {
		return cmp.Compare(first.SortIndex, second.SortIndex)
	})
	itemsByTaskID := groupRows(s.checklistItems, func(item *model.ChecklistItem) string { return item.TaskID })
	entriesByID := map[string]*checklistEntry{}
	for _, task := range s.tasks {
		if task.Status == api.TaskStatusCancelled || len(itemsByTaskID[task.ID]) == 0 {
			continue
		}
		list := checklist{task: task}
		for _, item := range itemsByTaskID[task.ID] {
			entriesByID[item.ID] = &checklistEntry{ChecklistItem: item}
			list.entries = append(list.entries, entriesByID[item.ID])
		}
		checklists = append(checklists, list)
	}
	for _, photo := range s.photos {
		if entry, isListed := entriesByID[getValue(photo.ChecklistItemID)]; isListed {
			entry.photos = append(entry.photos, photo)
		} else {
			otherPhotos = append(otherPhotos, photo)
		}
	}
	return checklists, otherPhotos
}

// buildChecklists lists each task's answers, then its checklist photos, which carry their items' labels.
func (s *handoverSource) buildChecklists(c *composer, checklists []checklist) (blocks pdf.Stack) {
	for _, list := range checklists {
		var body, tiles pdf.Stack
		for _, entry := range list.entries {
			if entry.Kind != api.ChecklistKindPhoto || len(entry.photos) == 0 {
				body = append(body, s.buildChecklistRow(c, entry.ChecklistItem))
			}
			for _, photo := range entry.photos {
				tiles = append(tiles, s.buildPhotoTile(c, photo, entry.Label))
			}
		}
		if len(body) > 0 && len(tiles) > 0 {
			body = append(body, cellSpace)
		}
		completion := c.getMessage("checklist.open")
		if list.task.CompletedAt != nil {
			completion = c.formatMessage("checklist.completed", parameters{"Date": c.formatLocalDate(*list.task.CompletedAt)})
		}
		summary := joinTexts(listSeparator, c.getMessage("stage."+string(list.task.Stage)), s.getUser(list.task.AssigneeID).Name, completion)
		blocks = appendSubsection(blocks, buildSubheading(list.task.Title, summary), body, buildGrid(tiles...))
	}
	return blocks
}
