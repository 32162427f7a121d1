-- Takes the members who are already banned out of the counts, as a ban now does. An unban adds them back.

WITH engagement AS NOT MATERIALIZED (
  SELECT post_id, user_id, true AS is_like FROM post_likes
  UNION ALL
  SELECT post_id, author_id, false FROM comments
)
UPDATE posts SET (like_count, comment_count, engager_count) = (
  SELECT
    count(*) FILTER (WHERE is_like),
    count(*) FILTER (WHERE NOT is_like),
    count(DISTINCT user_id) FILTER (WHERE user_id <> posts.author_id)
  FROM engagement JOIN users ON users.id = user_id
  WHERE post_id = posts.id AND NOT banned
)
WHERE id IN (SELECT post_id FROM engagement JOIN users ON users.id = user_id WHERE banned);--> statement-breakpoint

UPDATE users SET follower_count = follower_count - total.count
FROM (
  SELECT followee_id, count(*) FROM follows WHERE follower_id IN (SELECT id FROM users WHERE banned) GROUP BY followee_id
) AS total
WHERE users.id = total.followee_id;--> statement-breakpoint

UPDATE users SET following_count = following_count - total.count
FROM (
  SELECT follower_id, count(*) FROM follows WHERE followee_id IN (SELECT id FROM users WHERE banned) GROUP BY follower_id
) AS total
WHERE users.id = total.follower_id;--> statement-breakpoint

-- post_tags and tags are derived from captions, from which an unban rebuilds them.
WITH deleted AS (
  DELETE FROM post_tags USING posts
  WHERE posts.id = post_id AND author_id IN (SELECT id FROM users WHERE banned)
  RETURNING tag_key, group_id
)
UPDATE tags SET post_count = post_count - total.count
FROM (SELECT tag_key, count(*) FROM deleted WHERE group_id IS NULL GROUP BY tag_key) AS total
WHERE tags.key = total.tag_key;--> statement-breakpoint

DELETE FROM tags WHERE post_count <= 0;
