package account

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/notification"
)

// NotifyAdmin emails the admin "<name> (<email>) <bodySuffix>". A user causes at most one email
// with a given title in an hour, however often they repeat the request.
func NotifyAdmin(outbox notification.Outbox, userID uuid.UUID, title, bodySuffix string) error {
	isFirst, err := outbox.ClaimOnceKey(fmt.Sprintf("%s:%s:%d", title, userID, outbox.Now.Truncate(time.Hour).Unix()), userID)
	if err != nil || !isFirst {
		return err
	}
	user, err := GetUser(outbox.Tx, userID)
	if err != nil {
		return err
	}
	return outbox.AddAdminEmail(model.Notification{Title: title, Body: fmt.Sprintf("%s (%s) %s\n", user.Name, user.Email, bodySuffix), SubjectUserID: &userID})
}
