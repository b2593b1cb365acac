package notifications_test

import (
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
)

func TestDigestListsTasksFollowUpsInvoicesAndStock(t *testing.T) {
	f := newFixture(t)
	f.addDigestContent(f.Admin)

	expected := `Good morning Test admin,

Your tasks
- Site survey, Whitfield residence (due today)

Quotes to follow up
- Nora Whitfield: $11,000.00 (was due Mar 15, 2099)

Overdue invoices
- INV-0001, Nora Whitfield: $1,100.00 (was due Mar 15, 2099)

Low stock
- 440 W mono panel: 0 pcs on hand (reorder level 12)

Open Sunwright for the details. You can turn this email off in Settings.
`
	require.Equal(t, expected, getDigest(t, f.Admin).Text)
}

func TestDigestHoldsOnlyTheSectionsOfTheCurrentRole(t *testing.T) {
	sectionTitle := regexp.MustCompile("Your tasks|Quotes to follow up|Overdue invoices|Low stock")
	for role, expected := range map[api.Role][]string{
		api.RoleTechnician:     {"Your tasks"},
		api.RoleSales:          {"Your tasks", "Quotes to follow up"},
		api.RoleProjectManager: {"Your tasks", "Quotes to follow up"},
		api.RoleStore:          {"Your tasks", "Low stock"},
		api.RoleAccountant:     {"Your tasks", "Quotes to follow up", "Overdue invoices"},
	} {
		f := newFixture(t)
		user := f.AddUser(api.RoleAdmin)
		f.addDigestContent(user)
		f.Admin.Update("users", user.ID, Row{"role": role})

		require.Equal(t, expected, sectionTitle.FindAllString(getDigest(t, user).Text, -1), role)
	}
}

func TestDigestIsInTheUserLanguage(t *testing.T) {
	f := newFixture(t)
	f.technician.Update("users", f.technician.ID, Row{"language": "fr"})

	require.Equal(t, "Votre journée chez Ridgeline Solar : 16 mars 2099", getDigest(t, f.technician).Subject)
}

func TestLongSectionIsTruncated(t *testing.T) {
	f := newFixture(t)
	for range 17 {
		f.AddItem()
	}

	require.Contains(t, getDigest(t, f.Admin).Text, "\n- and 2 more\n")
}

func TestDigestIsSentInTheMorningOfTheCompanyTimeZone(t *testing.T) {
	const utcOffset = 5*time.Hour + 45*time.Minute
	for delay, expected := range map[time.Duration]int{-time.Minute: 0, 0: 1, 2 * time.Hour: 1, 5 * time.Hour: 0} {
		f := newFixture(t)
		f.Admin.Update("companies", f.ID, Row{"time_zone": "Asia/Kathmandu"})

		sendDigestsAt(t, digestTime.Add(delay-utcOffset))

		require.Len(t, listQueuedMail(t, f.technician), expected, "%s after 07:00", delay)
	}
}

func TestTwoInstancesSendOneDigest(t *testing.T) {
	f := newFixture(t)
	var instances sync.WaitGroup

	for range 2 {
		instances.Go(func() { sendDigestsAt(t, digestTime) })
	}
	instances.Wait()

	require.Len(t, listQueuedMail(t, f.technician), 1)
}

func TestDigestIsSentOnceADay(t *testing.T) {
	f := newFixture(t)

	for _, delay := range []time.Duration{0, 15 * time.Minute, 24 * time.Hour} {
		sendDigestsAt(t, digestTime.Add(delay))
	}

	require.Len(t, listQueuedMail(t, f.technician), 2)
}

func TestDigestIsNotSent(t *testing.T) {
	for name, arrange := range map[string]func(f fixture){
		"when the task is done":         fixture.completeTask,
		"when the task is due later":    func(f fixture) { f.Admin.Update("tasks", f.taskID, Row{"due_date": "2099-03-17"}) },
		"when the project is on hold":   func(f fixture) { f.Admin.Update("projects", f.projectID, Row{"status": "on_hold"}) },
		"when the user turned it off":   func(f fixture) { f.technician.Update("users", f.technician.ID, Row{"digest_enabled": false}) },
		"to a deactivated user":         func(f fixture) { f.Admin.Update("users", f.technician.ID, Row{"active": false}) },
		"to a role that reads no tasks": func(f fixture) { f.Admin.Update("users", f.technician.ID, Row{"role": "hr"}) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			arrange(f)

			sendDigestsAt(t, digestTime)

			require.Empty(t, listQueuedMail(t, f.technician))
		})
	}
}
