package thread_test

import (
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/testkit"
	"walkingfootballsquad.org/server/internal/thread"
)

func postDraft(t *testing.T, env *testkit.Environment, author testkit.User, clientID, text string) (thread.Message, error) {
	return env.Threads.PostMessage(t.Context(), author.ID, thread.Draft{SquadID: env.FindSquad("Ash").ID, ClientID: clientID, Text: text})
}

func listChanges(t *testing.T, env *testkit.Environment, reader testkit.User, afterSequence int64) thread.Page {
	page, err := env.Threads.ListChanges(t.Context(), reader.ID, env.FindSquad("Ash").ID, afterSequence)
	require.NoError(t, err)
	return page
}

func postNumberedMessages(env *testkit.Environment, author testkit.User, messageCount int) {
	for index := range messageCount {
		env.Clock.Advance(time.Second)
		env.PostAshMessage(author, strconv.Itoa(index+1))
	}
}

func TestPostMessage_CountsTrimmedCodePoints(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	author := env.CreatePlayer("Joan", "Ash")
	for text, expectedCode := range map[string]string{strings.Repeat("👍", 1000) + " ": "", strings.Repeat("👍", 1001): "invalid_request", "   ": "invalid_request"} {
		_, err := postDraft(t, env, author, uuid.NewString(), text)

		assert.Equal(t, expectedCode, testkit.GetErrorCode(err), "%d bytes", len(text))
	}
}

func TestPostMessage_DeduplicatesByClientIDAndNotByText(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	author := env.CreatePlayer("Joan", "Ash")
	var positions []int64

	for _, clientID := range []string{"c1", "c1", "c2"} {
		message, err := postDraft(t, env, author, clientID, "Hello")
		require.NoError(t, err)
		positions = append(positions, message.Position)
	}

	assert.Equal(t, []int64{1, 1, 2}, positions)
}

func TestPostMessage_StoresConcurrentResendsOnce(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	author := env.CreatePlayer("Joan", "Ash")

	var posts sync.WaitGroup
	for range 8 {
		posts.Go(func() {
			_, err := postDraft(t, env, author, "c1", "Hello")
			assert.NoError(t, err)
		})
	}
	posts.Wait()

	assert.Equal(t, 1, env.CountRows("messages"))
}

func TestPostMessage_NumbersConcurrentPostsWithNoGap(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	author := env.CreatePlayer("Joan", "Ash")

	var sequences testkit.Recorder[int64]
	var posts sync.WaitGroup
	for range 6 {
		posts.Go(func() { sequences.Add(env.PostAshMessage(author, "Hello").Sequence) })
	}
	posts.Wait()

	assert.ElementsMatch(t, []int64{1, 2, 3, 4, 5, 6}, sequences.List())
}

func TestPostMessage_RefusesNUL(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	_, err := postDraft(t, env, env.CreatePlayer("Joan", "Ash"), "c1", "a\x00")

	testkit.RequireErrorCode(t, "invalid_request", err)
}

func TestPostMessage_DoesNotPushToMutedMember(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.MuteAshThread(env.CreatePlayer("Colin", "Ash"))

	env.PostAshMessage(env.CreatePlayer("Joan", "Ash"), "Hello")

	assert.Empty(t, env.DeliverNotifications())
}

func TestPostMessage_IsRateLimited(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	author := env.CreatePlayer("Joan", "Ash")
	for range 120 {
		env.PostAshMessage(author, "Hello")
	}

	_, err := postDraft(t, env, author, "c1", "Hello")

	testkit.RequireErrorCode(t, "rate_limited", err)
}

func TestPostMessage_PushesOnlyToOtherAdultsOfSquad(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreatePlayer("Colin", "Ash")
	env.CreatePlayer("Opponent", "Birch")
	env.CreateChild(env.CreateClubMember("Parent", "Ash"), "Ruby", "Ash")

	env.PostAshMessage(env.CreatePlayer("Author", "Ash"), "Hello")

	assert.Equal(t, []string{"push colin: Ash"}, env.DeliverNotifications())
}

func TestPostMessage_DoesNotPushToMemberRemovedBeforeDelivery(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	removed := env.CreatePlayer("Colin", "Ash")
	env.PostAshMessage(env.CreatePlayer("Joan", "Ash"), "Hello")

	env.MustRunAdmin("squads", "remove-member", "Ash", removed.Email)

	assert.Empty(t, env.DeliverNotifications())
}

func TestListMessages_PagesBackwards(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	author, squadID := env.CreatePlayer("Joan", "Ash"), env.FindSquad("Ash").ID
	postNumberedMessages(env, author, 27)

	latest, err := env.Threads.ListMessages(t.Context(), author.ID, squadID, nil)
	require.NoError(t, err)
	older, err := env.Threads.ListMessages(t.Context(), author.ID, squadID, &latest.Messages[0].Position)
	require.NoError(t, err)

	assert.Equal(t, []any{"3", 25, true}, []any{latest.Messages[0].Text, len(latest.Messages), latest.HasMore})
	assert.Equal(t, []any{"1", 2, false}, []any{older.Messages[0].Text, len(older.Messages), older.HasMore})
}

func TestListChanges_ContinuesFromSequenceOfFullPage(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	author := env.CreatePlayer("Joan", "Ash")
	postNumberedMessages(env, author, 201)

	secondPage := listChanges(t, env, author, listChanges(t, env, author, 0).Sequence)

	require.Len(t, secondPage.Messages, 1)
	assert.Equal(t, "201", secondPage.Messages[0].Text)
}

func TestListChanges_ReportsRemovalOfOlderMessageWithoutItsText(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor := env.CreateConvenor("Margaret", "Ash")
	first, second := env.PostAshMessage(convenor, "m1"), env.PostAshMessage(convenor, "m2")
	_, err := env.Threads.RemoveMessage(t.Context(), convenor.ID, first.ID)
	require.NoError(t, err)

	change := listChanges(t, env, convenor, second.Sequence).Messages[0]

	assert.Equal(t, []any{first.ID, true, ""}, []any{change.ID, change.Deleted, change.Text})
}

func TestRemoveMessage_WithdrawsUnsentPush(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	convenor := env.CreateConvenor("Margaret", "Ash")
	message := env.PostAshMessage(env.CreatePlayer("Joan", "Ash"), "Hello")

	_, err := env.Threads.RemoveMessage(t.Context(), convenor.ID, message.ID)

	require.NoError(t, err)
	assert.Empty(t, env.DeliverNotifications())
}

func TestListChanges_ReportsDeletedAuthorAsFormerMember(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	author, reader := env.CreatePlayer("Joan", "Ash"), env.CreatePlayer("Colin", "Ash")
	postNumberedMessages(env, author, 2)
	require.NoError(t, env.Deletions.RequestDeletion(t.Context(), author.ID))
	env.MustRunAdmin("deletions", "complete", author.Email)

	changes := listChanges(t, env, reader, 2).Messages

	require.Len(t, changes, 2)
	assert.Equal(t, []string{"Former member", "1"}, []string{changes[0].AuthorName, changes[0].Text})
}
