package seed

import (
	"context"
	"strconv"
	"time"

	"walkingfootballsquad.org/server/internal/thread"
)

// conversation is the main squad's thread. authorIndex is an index into its roster, by name.
var conversation = []struct {
	authorIndex int
	minutesAgo  int
	text        string
	isRemoved   bool
}{
	{authorIndex: 7, minutesAgo: 4400, text: "Well played last week, everyone. Training is Thursday at 10 as usual."},
	{authorIndex: 4, minutesAgo: 4380, text: "Has anyone picked up a blue water bottle?"},
	{authorIndex: 1, minutesAgo: 4350, text: "It's in my car, Graham."},
	{authorIndex: 5, minutesAgo: 1500, text: "Northcliff have moved us to the top pitch. Park behind the bowls club."},
	{authorIndex: 5, minutesAgo: 1499, text: "There's a map at https://example.org/northcliff."},
	{authorIndex: 3, minutesAgo: 1480, text: "Sorry, wrong group.", isRemoved: true},
	{authorIndex: 0, minutesAgo: 95, text: "Is anyone driving from the station?"},
	{authorIndex: 7, minutesAgo: 90, text: "Not me, sorry. I'll bring the bibs."},
	{authorIndex: 2, minutesAgo: 84, text: "I can take three in the car"},
}

const unreadMessageCount = 3

func (s *seeder) postMessages(ctx context.Context) error {
	homeSquad, err := s.findSquad(mainGrade, homeClubIndex)
	if err != nil {
		return err
	}
	convenorID := s.userIDs[s.logins.Convenor.Email]
	members, err := s.Threads.ListMembers(ctx, convenorID, homeSquad.ID)
	if err != nil {
		return err
	}
	var positions []int64
	for index, post := range conversation {
		s.clockOffset = -time.Duration(post.minutesAgo) * time.Minute
		message, err := s.Threads.PostMessage(ctx, members[post.authorIndex].UserID, thread.Draft{SquadID: homeSquad.ID, ClientID: strconv.Itoa(index), Text: post.text})
		if err == nil && post.isRemoved {
			_, err = s.Threads.RemoveMessage(ctx, convenorID, message.ID)
		}
		if err != nil {
			return err
		}
		positions = append(positions, message.Position)
	}
	s.clockOffset = 0
	for _, member := range members {
		if err := s.Threads.AdvanceReadMarker(ctx, member.UserID, homeSquad.ID, positions[len(positions)-1-unreadMessageCount]); err != nil {
			return err
		}
	}
	return nil
}
