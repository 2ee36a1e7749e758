package fixturecsv

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"time"
)

var (
	timePattern = regexp.MustCompile(`^(\d{1,2})(?:[:.h]?(\d{2}))?(?::\d{2}(?:\.\d+)?)? ?(?:([ap])\.?m\.?)?$`)
	// dateTimePattern captures the date, the time and any UTC offset of a date cell that has a time.
	dateTimePattern = regexp.MustCompile(
		`^(.+?)(?:t|,? (?:at )?)(\d{1,2}:[\d:.]+(?: ?[ap]\.?m\.?)?|[\d.]{1,5} ?[ap]\.?m\.?) ?(z|[+-]\d\d:?\d\d)?$`)
	weekdayPattern       = regexp.MustCompile(`^(mon|tue|wed|thu|fri|sat|sun)[a-z]*`)
	ordinalPattern       = regexp.MustCompile(`(\d)(?:st|nd|rd|th)\b(?: of\b)?`)
	dateSeparatorPattern = regexp.MustCompile(`[ ,./\-–]+`)
)

// The layouts apply after every separator has become one space.
var (
	dateLayouts = []string{
		"2006 1 2", "2 1 2006", "2 1 06", "20060102",
		"2 Jan 2006", "2 January 2006", "2 Jan 06", "2 January 06",
		"Jan 2 2006", "January 2 2006", "2006 Jan 2", "2006 January 2",
	}
	monthFirstLayouts = []string{"1 2 2006", "1 2 06"}
	offsetLayouts     = []string{"Z07:00", "Z0700"}
)

var errInvalidTime = errors.New(`expected a time such as "9:15", "09:15:00" or "2:30 pm"`)

// TimeOfDay is a wall-clock time.
type TimeOfDay struct {
	Hour   int
	Minute int
}

func (t TimeOfDay) String() string {
	return fmt.Sprintf("%02d:%02d", t.Hour, t.Minute)
}

// KickOff is a wall-clock date and time, either of which can be absent.
type KickOff struct {
	Date time.Time
	Time *TimeOfDay
	// Zone is set when the text had a UTC offset.
	Zone *time.Location
}

// NewKickOff returns the wall-clock date and time of instant in location.
func NewKickOff(instant time.Time, location *time.Location) KickOff {
	local := instant.In(location)
	return KickOff{Date: local, Time: &TimeOfDay{Hour: local.Hour(), Minute: local.Minute()}}
}

// ToInstant resolves a KickOff that has a Date and a Time, in its own Zone or else in location.
func (k KickOff) ToInstant(location *time.Location) (time.Time, error) {
	instant := time.Date(k.Date.Year(), k.Date.Month(), k.Date.Day(), k.Time.Hour, k.Time.Minute, 0, 0,
		cmp.Or(k.Zone, location))
	if instant.Hour() != k.Time.Hour || instant.Minute() != k.Time.Minute {
		return time.Time{}, fmt.Errorf("daylight saving skips %s on %s in %s", k.Time, k.Date.Format(time.DateOnly), location)
	}
	return instant, nil
}

// ParseKickOff parses a year-first, day-first or month-name date, with an optional time.
func ParseKickOff(text string) (KickOff, error) {
	text = strings.ToLower(text)
	match := dateTimePattern.FindStringSubmatch(text)
	if match == nil {
		date, err := parseDate(text)
		return KickOff{Date: date}, err
	}
	date, err := parseDate(match[1])
	if err != nil {
		return KickOff{}, err
	}
	timeOfDay, err := ParseTimeOfDay(match[2])
	if err != nil {
		return KickOff{}, err
	}
	if offset, hasOffset := parseAnyLayout(offsetLayouts, strings.ToUpper(match[3])); hasOffset {
		_, offsetSeconds := offset.Zone()
		return KickOff{Date: date, Time: timeOfDay, Zone: time.FixedZone("", offsetSeconds)}, nil
	}
	if *timeOfDay == (TimeOfDay{}) {
		// Spreadsheets write midnight on a date that has no time.
		return KickOff{Date: date}, nil
	}
	return KickOff{Date: date, Time: timeOfDay}, nil
}

// ParseTimeOfDay parses a 24-hour time, or a 12-hour time with am or pm.
func ParseTimeOfDay(text string) (*TimeOfDay, error) {
	match := timePattern.FindStringSubmatch(strings.ToLower(text))
	// "0.50" is a spreadsheet's fraction of a day.
	if match == nil || strings.HasPrefix(text, "0.") {
		return nil, errInvalidTime
	}
	hour, minute, meridiem := parseDigits(match[1]), parseDigits(match[2]), match[3]
	is24Hour := meridiem == "" && match[2] != "" && hour <= 23
	is12Hour := meridiem != "" && hour >= 1 && hour <= 12
	if minute > 59 || (!is24Hour && !is12Hour) {
		return nil, errInvalidTime
	}
	if is12Hour {
		hour %= 12
	}
	if meridiem == "p" {
		hour += 12
	}
	return &TimeOfDay{Hour: hour, Minute: minute}, nil
}

func parseDate(text string) (time.Time, error) {
	weekday := weekdayPattern.FindString(text)
	text = ordinalPattern.ReplaceAllString(strings.TrimPrefix(text, weekday), "$1")
	text = strings.TrimSpace(dateSeparatorPattern.ReplaceAllString(text, " "))
	text = strings.Replace(text, "sept ", "sep ", 1)

	date, isValid := parseAnyLayout(dateLayouts, text)
	if !isValid {
		if _, isMonthFirst := parseAnyLayout(monthFirstLayouts, text); isMonthFirst {
			return time.Time{}, errors.New("the date is month-first; save every date day-first or as YYYY-MM-DD")
		}
		return time.Time{}, errors.New(`expected a real date with a year, such as "2027-04-03", "3/4/27" or "3 April 2027"`)
	}
	if weekday != "" && !strings.EqualFold(weekday[:3], date.Format("Mon")) {
		return time.Time{}, fmt.Errorf("%s is a %s", date.Format("2 January 2006"), date.Weekday())
	}
	return date, nil
}

func parseAnyLayout(layouts []string, text string) (time.Time, bool) {
	for _, layout := range layouts {
		if parsed, err := time.Parse(layout, text); err == nil {
			return parsed, true
		}
	}
	return time.Time{}, false
}
