package documents

import (
	"cmp"
	"maps"
	"slices"

	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
)

var equipmentColumns = []column{
	{titleKey: "equipment.serial_number"},
	{titleKey: "equipment.installed_on", width: 100},
	{titleKey: "equipment.warranty_end", width: 100},
}

// buildEquipment returns one table of serial numbers per item.
func (s *handoverSource) buildEquipment(c *composer) (tables pdf.Stack) {
	unitsByItemID := groupRows(s.equipment, func(unit *model.Equipment) string { return unit.ItemID })
	notesByUnitID := s.describeReplacements(c)
	items := slices.SortedFunc(maps.Values(s.itemsByID), func(first, second *model.Item) int {
		return cmp.Or(cmp.Compare(first.Category, second.Category), cmp.Compare(first.SKU, second.SKU))
	})
	for _, item := range items {
		var rows []tableRow
		var installedCount int
		for _, unit := range unitsByItemID[item.ID] {
			style := bodyStyle.WithColor(secondaryTextColor)
			if unit.ReplacedByID == nil {
				style = bodyStyle
				installedCount++
			}
			rows = append(rows, tableRow{
				buildNotedText(style, unit.SerialNumber, joinTexts(listSeparator, notesByUnitID[unit.ID]...)),
				style.NewText(c.FormatDate(unit.InstalledOn)),
				style.NewText(cmp.Or(formatOptional(unit.WarrantyEnd, c.FormatDate), missingValue)),
			})
		}
		summary := joinTexts(listSeparator, item.SKU, c.formatMessage("equipment.installed_count", parameters{"Count": installedCount}))
		table := c.buildTable(equipmentColumns, rows)
		table.Header = pdf.Stack{buildSubheading(item.Name, summary), table.Header}
		tables = appendSubsection(tables, table)
	}
	return tables
}

// describeReplacements returns, by unit ID, notes that name each unit's predecessor and successor.
func (s *handoverSource) describeReplacements(c *composer) map[string][]string {
	serialNumbers := map[string]string{}
	for _, unit := range s.equipment {
		serialNumbers[unit.ID] = unit.SerialNumber
	}
	notes := map[string][]string{}
	for _, unit := range s.equipment {
		if unit.ReplacedByID == nil {
			continue
		}
		successorID := *unit.ReplacedByID
		notes[unit.ID] = append(notes[unit.ID], c.formatMessage("equipment.replaced_by", parameters{"Serial": serialNumbers[successorID]}))
		notes[successorID] = append(notes[successorID], c.formatMessage("equipment.replaces", parameters{"Serial": unit.SerialNumber}))
	}
	return notes
}
