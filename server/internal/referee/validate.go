package referee

import (
	"regexp"
	"slices"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/model"
)

var shirtNumberPattern = regexp.MustCompile(`^#\d{1,3}$`)

// validateEvent checks the fields of event, which would follow log.
func validateEvent(event model.MatchEvent, log []model.MatchEvent) error {
	var validationMessage string
	switch {
	case (event.Type == model.EventGoal || event.Type == model.EventCard) && event.Team == "":
		validationMessage = "team is required"
	case (event.Type == model.EventCard) != (event.CardColour != ""):
		validationMessage = "cardColour is required on a card, and allowed on no other type"
	case event.PlayerLabel != "" && !shirtNumberPattern.MatchString(event.PlayerLabel):
		validationMessage = "playerLabel must be #<number>"
	case event.Type == model.EventUndo && (event.TargetEventID == nil || !isUndoable(*event.TargetEventID, log)):
		validationMessage = "targetEventId must be a standing goal or card, or the latest clock event"
	case event.DeviceTime.Year() < 1970 || event.DeviceTime.Year() > 9000:
		validationMessage = "deviceTime must have a year from 1970 to 9000"
	default:
		return nil
	}
	return apperror.NewInvalid("event %d (%s): %s", event.Sequence, event.Type, validationMessage)
}

func isUndoable(targetID uuid.UUID, log []model.MatchEvent) bool {
	hasLaterClockEvent := false
	for _, event := range slices.Backward(listStandingEvents(log)) {
		if event.ID == targetID {
			return !event.Type.IsClockEvent() || !hasLaterClockEvent
		}
		hasLaterClockEvent = hasLaterClockEvent || event.Type.IsClockEvent()
	}
	return false
}
