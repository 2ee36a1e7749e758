package fixturecsv_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
)

func loadSydney(t *testing.T) *time.Location {
	location, err := time.LoadLocation("Australia/Sydney")
	require.NoError(t, err)
	return location
}

func TestParseKickOff_ReadsEverySpelling(t *testing.T) {
	sydney := loadSydney(t)
	for _, text := range []string{
		"2027-04-03 14:30", "2027/4/3 14:30:00", "2027-04-03T14:30:00", "2027-04-03T03:30:00Z", "2027-04-03T14:30:00+11:00",
		"3/4/27 2:30 pm", "03.04.2027 14:30", "3-Apr-27 2.30PM", "Saturday, 3rd April 2027 at 2:30 p.m.", "April 3, 2027, 2:30 PM",
	} {
		t.Run(text, func(t *testing.T) {
			kickOff, err := fixturecsv.ParseKickOff(text)
			require.NoError(t, err)

			instant, err := kickOff.ToInstant(sydney)

			require.NoError(t, err)
			assert.Equal(t, "2027-04-03T14:30:00+11:00", instant.In(sydney).Format(time.RFC3339))
		})
	}
}

func TestParseTimeOfDay_ConvertsTo24Hours(t *testing.T) {
	for text, expected := range map[string]string{"9:15": "09:15", "12:05 am": "00:05", "12 pm": "12:00", "1430": "14:30"} {
		timeOfDay, err := fixturecsv.ParseTimeOfDay(text)

		require.NoError(t, err, text)
		assert.Equal(t, expected, timeOfDay.String())
	}
}

func TestToInstant_RefusesTimeSkippedByDaylightSaving(t *testing.T) {
	kickOff, err := fixturecsv.ParseKickOff("2027-10-03 02:30")
	require.NoError(t, err)

	_, err = kickOff.ToInstant(loadSydney(t))

	assert.ErrorContains(t, err, "daylight saving skips 02:30")
}
