package seed

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/model"
)

var codePattern = regexp.MustCompile(`\d{6}`)

func (s *seeder) createLogins(ctx context.Context) error {
	all := []login{s.logins.Player, s.logins.Convenor, s.logins.Parent, s.logins.Referee, s.logins.Pending, s.logins.Unassigned}
	for _, entry := range all {
		session, err := s.createUser(ctx, entry.Name, entry.Email)
		if err != nil {
			return err
		}
		if err := s.Accounts.SetPassword(ctx, session, entry.Password); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createUser(ctx context.Context, name, email string) (model.Session, error) {
	// The email doubles as the client IP, which keeps the seed under the per-IP rate limit.
	if err := s.Accounts.SendEmailCode(ctx, email, email); err != nil {
		return model.Session{}, err
	}
	signIn, err := s.Accounts.VerifyEmailCode(ctx, email, codePattern.FindString(s.lastEmail.Body), uuid.Nil)
	if err != nil {
		return model.Session{}, err
	}
	// (02) 5550 xxxx is reserved for fiction.
	phone := fmt.Sprintf("02 5550 %04d", 1000+len(s.userIDs))
	s.userIDs[email] = signIn.UserID
	if err := s.Accounts.UpdateProfile(ctx, signIn.UserID, account.ProfileUpdate{Name: &name, Phone: &phone}); err != nil {
		return model.Session{}, err
	}
	return s.Accounts.AuthenticateToken(ctx, signIn.Token)
}

func (s *seeder) findSquad(seedGrade grade, clubIndex int) (competition.Squad, error) {
	return competition.ResolveSquad(s.DB, competition.SquadSelector{Name: seedGrade.getSquadName(clubs[clubIndex])})
}

func (s *seeder) createRosters(ctx context.Context) error {
	for _, seedGrade := range grades {
		for clubIndex := range clubs {
			if err := s.createRoster(ctx, seedGrade, clubIndex); err != nil {
				return err
			}
		}
	}
	homeSquad, err := s.findSquad(mainGrade, homeClubIndex)
	if err != nil {
		return err
	}
	for _, entry := range []login{s.logins.Parent, s.logins.Unassigned} {
		if err := s.joinClub(ctx, entry.Email, homeSquad.ClubID); err != nil {
			return err
		}
	}
	_, err = s.Squads.RequestMembership(ctx, s.userIDs[s.logins.Pending.Email], homeSquad.ClubID, "B-204")
	return err
}

// createRoster fills a squad with adults. The first is its convenor.
func (s *seeder) createRoster(ctx context.Context, seedGrade grade, clubIndex int) error {
	rosterSquad, err := s.findSquad(seedGrade, clubIndex)
	if err != nil {
		return err
	}
	var emails []string
	if seedGrade == mainGrade && clubIndex == homeClubIndex {
		emails = []string{s.logins.Convenor.Email, s.logins.Player.Email}
	}
	for len(emails) < seedGrade.adultCount {
		email, err := s.createGeneratedUser(ctx)
		if err != nil {
			return err
		}
		emails = append(emails, email)
	}
	for index, email := range emails {
		if err := s.joinClub(ctx, email, rosterSquad.ClubID); err != nil {
			return err
		}
		if _, err := s.Squads.AddMember(ctx, competition.SquadSelector{Name: rosterSquad.Name}, email, index == 0); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createGeneratedUser(ctx context.Context) (email string, err error) {
	givenName, familyName := givenNames[s.nameCount%len(givenNames)], familyNames[s.nameCount%len(familyNames)]
	s.nameCount++
	email = strings.ToLower(givenName+"."+familyName) + "@example.org"
	_, err = s.createUser(ctx, givenName+" "+familyName, email)
	return email, err
}

func (s *seeder) joinClub(ctx context.Context, email string, clubID uuid.UUID) error {
	if _, err := s.Squads.RequestMembership(ctx, s.userIDs[email], clubID, ""); err != nil {
		return err
	}
	_, err := s.Squads.ApproveMembership(ctx, email, competition.SquadSelector{})
	return err
}
