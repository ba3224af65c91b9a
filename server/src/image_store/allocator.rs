//! Allocator tuning for the large, short-lived buffers of photo decoding.

/// Makes glibc return large buffers to the system when they are freed.
///
/// By default glibc raises `M_MMAP_THRESHOLD` after the first large `free` and then retains
/// 150 MB or more of pixel buffers. Setting the threshold disables that adjustment.
pub fn set_mmap_threshold() {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    {
        const MMAP_THRESHOLD_BYTES: libc::c_int = 128 * 1024;
        // SAFETY: `mallopt` takes no pointers and locks the allocator while it sets the value.
        unsafe { libc::mallopt(libc::M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES) };
    }
}
