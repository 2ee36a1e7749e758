package fixtureadmin

import (
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/model"
)

// recordChange counts a planned fixture as created, updated or unchanged, and queues it to be saved.
func (f *fileImport) recordChange(change fixtureChange, row fixturecsv.Row, report *GradeReport) {
	switch {
	case change.before == nil:
		report.CreatedCount++
		f.creations = append(f.creations, change)
	case f.compareFixtures(*change.before, change.after, row):
		report.UpdatedCount++
		f.updates = append(f.updates, change)
	default:
		report.UnchangedCount++
	}
}

// compareFixtures reports whether any field differs, and adds a difference for each replaced value.
// Filling an empty field, or giving a scheduled fixture its result, replaces nothing.
func (f *fileImport) compareFixtures(before, after model.Fixture, row fixturecsv.Row) bool {
	isFirstResult := before.Status == model.FixtureScheduled && after.Status == model.FixtureFinal
	fields := []struct{ name, before, after string }{
		{"kick-off", before.StartsAt.In(f.location).Format(KickOffLayout), after.StartsAt.In(f.location).Format(KickOffLayout)},
		{"venue", before.Venue, after.Venue},
		{"address", before.Address, after.Address},
		{"status", string(before.Status), string(after.Status)},
		{"score", fixturecsv.GetScore(before).String(), fixturecsv.GetScore(after).String()},
	}
	hasChanged := false
	for _, field := range fields {
		if field.before == field.after {
			continue
		}
		hasChanged = true
		if field.before != "" && (field.name != "status" || !isFirstResult) {
			f.addDifference(row, "%s %q becomes %q", field.name, field.before, field.after)
		}
	}
	if after.RefereeUserID == nil || before.IsRefereedBy(*after.RefereeUserID) {
		return hasChanged
	}
	if before.RefereeUserID != nil {
		f.addDifference(row, "the referee becomes %q", row.RefereeEmail)
	}
	return true
}
